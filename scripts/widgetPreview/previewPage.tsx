// Runs in Chromium, and fills the viewport with the widget's view.
import * as v from 'valibot';

import { CalculatorWidget } from '@/widget/CalculatorWidget';
import storedItem from '@/widget/fixtures/widget.v1.json';
import { widgetStateSchema } from '@/widget/widgetState';

import { convertWidgetToDom } from './convertWidgetToDom';

const widget = (
  <CalculatorWidget
    snapshot={{ state: v.parse(widgetStateSchema, storedItem), failure: null }}
    size={{ width: window.innerWidth, height: window.innerHeight }}
    colorScheme="light"
    displayOptions={{ decimals: 10, numberFormat: 'dot' }}
    calculatorUrl=""
  />
);

document.body.append(convertWidgetToDom(widget));
