/** The widget's `name` in app.json, which is also the class name of its receiver. */
export const WIDGET_NAME = 'CalculatorWidget';
