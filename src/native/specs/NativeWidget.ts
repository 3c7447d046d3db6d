import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type WidgetDay = {
  /** The local calendar date, `YYYY-MM-DD`. */
  date: string;
  count: number;
  /** The first three tasks of that date's Today list. */
  tasks: Array<{ id: string; title: string }>;
};

/** Seven consecutive days from today. After the last, the widget keeps showing it. */
export type WidgetSnapshot = { days: Array<WidgetDay> };

/** The data of the home-screen widget. Each call redraws the widget. */
export interface Spec extends TurboModule {
  /** `snapshotJson` is a serialised `WidgetSnapshot`. */
  setSnapshot(snapshotJson: string): Promise<void>;
  /** Shows the signed-out state. */
  clearSnapshot(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SunupWidget');
