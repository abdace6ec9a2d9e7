import * as v from 'valibot';

import { createField, showWhen, type Field } from '@/components/form/field';
import { FieldFrame } from '@/components/form/FieldFrame';
import { createChoiceField } from '@/components/form/fields/choiceField';
import {
  DIGIT_BANDS,
  getBand,
  MULTIPLIER_BANDS,
  TEMPERATURE_BANDS,
  TOLERANCE_BANDS,
  type Band,
  type BandColor,
} from '@/lib/electrical/resistorBands';
import { formatResistance } from '@/lib/electrical/resistorCode';
import { Decimal } from '@/lib/number/decimal';

import { BandPicker, type BandRole } from './BandPicker';

const DIGIT: BandRole = { bands: DIGIT_BANDS, formatValue: (digit) => `Digit ${digit}` };

export const MULTIPLIER: BandRole = {
  bands: MULTIPLIER_BANDS,
  formatValue: (exponent, formatter) =>
    `× ${formatResistance(Decimal.pow(10, exponent), formatter)}`,
};

export const TOLERANCE: BandRole = {
  bands: TOLERANCE_BANDS,
  formatValue: (percent, { formatExact }) => `±${formatExact(percent)}%`,
};

export const TEMPERATURE: BandRole = {
  bands: TEMPERATURE_BANDS,
  formatValue: (coefficient, { formatExact }) => `${formatExact(coefficient)} ppm/K`,
};

function createBandField(label: string, role: BandRole, initialColor: BandColor): Field<Band> {
  return createField<BandColor, Band>({
    label,
    width: 'half',
    inputSchema: v.picklist(role.bands.map(({ color }) => color)),
    getInitialInput: () => initialColor,
    parseInput: (color) => getBand(role.bands, color),
    renderControl: ({ input, onChange }) => (
      <FieldFrame label={label}>
        <BandPicker {...role} label={label} selectedColor={input} onChange={onChange} />
      </FieldFrame>
    ),
  });
}

export const bandFields = {
  bandCount: createChoiceField({
    label: 'Number of bands',
    options: ['4', '5', '6'].map((value) => ({ value, label: value })),
  }),
  firstDigit: createBandField('First digit', DIGIT, 'Yellow'),
  secondDigit: createBandField('Second digit', DIGIT, 'Violet'),
  thirdDigit: showWhen('bandCount', ['5', '6'], createBandField('Third digit', DIGIT, 'Black')),
  multiplier: createBandField('Multiplier', MULTIPLIER, 'Red'),
  tolerance: createBandField('Tolerance', TOLERANCE, 'Gold'),
  temperature: showWhen('bandCount', ['6'], createBandField('Temperature', TEMPERATURE, 'Brown')),
};
