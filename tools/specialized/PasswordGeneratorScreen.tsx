import { AppButton } from '@/components/AppButton';
import type { FieldValues } from '@/components/form/field';
import { FieldGrid } from '@/components/form/FieldGrid';
import { InputCard } from '@/components/form/InputCard';
import { parseFields } from '@/components/form/parseFields';
import { MethodCard } from '@/components/results/MethodCard';
import { ResultBar } from '@/components/results/ResultBar';
import { ResultDetails } from '@/components/results/ResultDetails';
import { ResultPanel } from '@/components/results/ResultPanel';
import { ToolLayout } from '@/components/tool/ToolLayout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCopyText } from '@/hooks/useCopyText';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { useToolInputs } from '@/hooks/useToolInputs';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { selectCharacterSets, type PasswordPolicy } from '@/lib/password/characterSets';

import { buildPasswordResult } from './password/buildPasswordResult';
import { passwordFields } from './password/passwordFields';
import { usePassword } from './password/usePassword';

/** Returns null when no character set is selected. */
function createPolicy(values: FieldValues<typeof passwordFields>): PasswordPolicy | null {
  const characterSets = selectCharacterSets(values);
  return characterSets.length > 0 ? { length: values.passwordLength, characterSets } : null;
}

export default function PasswordGeneratorScreen({ tool }: ToolScreenProps) {
  const { savedInputs, saveInputs, resetInputs } = useToolInputs(tool.id);
  const formatter = useNumberFormatter();
  const copyText = useCopyText();

  const form = parseFields(passwordFields, savedInputs, formatter);
  const policy = form.values ? createPolicy(form.values) : null;
  const { password, regeneratePassword } = usePassword(policy);
  const result = policy && password ? buildPasswordResult(password, policy, formatter) : undefined;
  const copyPassword = () => password && copyText(() => password);

  const message = form.values ? 'Choose at least one character set' : 'Check the length';
  // Announce the strength only: a spoken password could be overheard.
  const statusText = result?.caption ?? message;
  useAnnouncement(form.fieldErrors.passwordLength ?? statusText);

  return (
    <ToolLayout
      resultPanel={
        <>
          <ResultPanel result={result} message={message} onCopy={copyPassword} />
          <AppButton
            label="Regenerate"
            icon="shuffle-outline"
            disabled={!result}
            onPress={regeneratePassword}
          />
        </>
      }
      resultBar={
        <ResultBar item={{ label: result ? 'Strength' : 'No result', value: statusText }} />
      }
      inputs={
        <InputCard onReset={() => resetInputs(Object.keys(passwordFields))}>
          <FieldGrid
            fields={passwordFields}
            state={form}
            savedInputs={savedInputs}
            onSave={saveInputs}
          />
        </InputCard>
      }
      details={result && <ResultDetails result={result} onCopy={copyPassword} />}
      method={result && <MethodCard {...result} />}
    />
  );
}
