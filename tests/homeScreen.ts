import { getLocales } from 'expo-localization';
import { AppRegistry, NativeModules } from 'react-native';

import { registerWidget } from '@/widget/widgetTasks';

import { createMemoryStorage } from './createMemoryStorage';

const SPOKEN_LABELS = {
  '+': 'plus',
  '-': 'minus',
  '×': 'multiply',
  '÷': 'divide',
  '.': 'decimal separator',
  '=': 'equals',
  '⌫': 'backspace',
  C: 'all clear',
};

export function listNodes(node) {
  return [node, ...node.children.flatMap(listNodes)];
}

/**
 * Stands in for Android: sends headless tasks to the handler that `register` registers, and holds
 * the view trees that the library passes to its native module.
 */
export async function addWidgets({
  storage = createMemoryStorage(),
  sizes = [{ width: 360, height: 400 }],
  decimalSeparator = '.',
  register = registerWidget,
} = {}) {
  const widgets = sizes.map((size, widgetId) => ({
    ...size,
    widgetId,
    widgetName: 'CalculatorWidget',
  }));
  const views = [];
  jest.mocked(getLocales).mockReturnValue([{ decimalSeparator }]);
  NativeModules.AndroidWidget.getWidgetInfo.mockResolvedValue(widgets);
  NativeModules.AndroidWidget.drawWidgetById.mockImplementation((view, _widgetName, widgetId) => {
    views[widgetId] = view;
  });

  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  register(storage);
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  const runTask = (task) => getTask()({ ...widgets[0], ...task });
  await runTask({ widgetAction: 'WIDGET_ADDED' });

  const listButtons = (widgetId = 0) =>
    listNodes(views[widgetId].light).filter(({ props }) => props.clickAction);
  const getButton = (label: string) =>
    listButtons().find(({ props }) => props.accessibilityLabel === label);

  function pressKey(character: string) {
    const { clickAction, clickActionData } = getButton(SPOKEN_LABELS[character] ?? character).props;
    return runTask({
      widgetAction: 'WIDGET_CLICK',
      clickAction,
      clickActionData: JSON.stringify(clickActionData),
    });
  }

  return {
    storage,
    views,
    listButtons,
    getButton,
    /** Starts one task per character without waiting between them, as quick taps do. */
    pressKeys: (characters: string) => Promise.all([...characters].map(pressKey)),
    /** Returns the detail line and the main line. */
    getDisplayLines: (widgetId = 0) =>
      listButtons(widgetId)[0].children.map(({ props }) => props.text),
    resizeWidget(size) {
      Object.assign(widgets[0], size);
      return runTask({ widgetAction: 'WIDGET_RESIZED' });
    },
  };
}
