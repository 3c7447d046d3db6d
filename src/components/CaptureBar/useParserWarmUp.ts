import { useEffect } from 'react';
import { listWarmUpSteps } from '../../domain/capture/listWarmUpSteps';
import { useServices } from '../../hooks/useServices';
import { getDeviceLanguageTag } from '../../i18n/getDeviceLanguageTag';

const START_DELAY_MS = 300;
const STEP_INTERVAL_MS = 10;

/** Prepares the reminder parser in the background, after the screen's first paint. */
export function useParserWarmUp(): void {
  const { clock, deviceLocale } = useServices();

  useEffect(() => {
    const steps = listWarmUpSteps(getDeviceLanguageTag(deviceLocale));
    let cancelTimeout = clock.setTimeout(runNextStep, START_DELAY_MS);

    function runNextStep() {
      steps.shift()?.();
      if (steps.length > 0) {
        cancelTimeout = clock.setTimeout(runNextStep, STEP_INTERVAL_MS);
      }
    }
    return () => cancelTimeout();
  }, [clock, deviceLocale]);
}
