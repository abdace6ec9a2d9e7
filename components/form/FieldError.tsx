import { AppText } from '@/components/AppText';

export function FieldError({ error }: { error?: string }) {
  if (error === undefined) return null;
  return (
    <AppText role="alert" variant="caption" color="error">
      {error}
    </AppText>
  );
}
