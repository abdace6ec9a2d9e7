import { render } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { findInvalidScreenOutput } from './invalidOutput';

it.each([
  { element: <Text>{`5 ${undefined}`}</Text>, expected: '5 undefined' },
  { element: <View aria-label={`Total: ${{}}`} />, expected: 'Total: [object Object]' },
  { element: <View style={[{ left: Infinity }]} />, expected: 'Infinity' },
  { element: <Path d="M0,NaN" />, expected: 'M0,NaN' },
  { element: <Circle cx={NaN} />, expected: 'NaN' },
])('finds $expected in a rendered element', async ({ element, expected }) => {
  render(element);

  expect(await findInvalidScreenOutput()).toEqual([expected]);
});
