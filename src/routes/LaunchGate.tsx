import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import boldFont from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import mediumFont from 'pretendard/dist/public/static/Pretendard-Medium.otf';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';

import { AwayCover } from './AwayCover';
import { LockGate } from './LockGate';
import { ServicesContext } from '../hooks/useServices';
import { CrashBoundary } from '../pages/trouble/CrashBoundary';
import { DamageScreen } from '../pages/trouble/DamageScreen';
import { OpenFailedScreen } from '../pages/trouble/OpenFailedScreen';
import { useLock } from '../redux/lockStore';
import type { Launcher } from '../services/launch';
import { fonts } from '../theme/typography';

/** Opens the log. The splash stays exactly as long as that and the fonts take. */
export function LaunchGate({ launcher }: { launcher: Launcher }): ReactElement | null {
  const launch = useSyncExternalStore(launcher.state.subscribe, launcher.state.get);
  const logGeneration = useLock((state) => state.logGeneration);
  const [fontsLoaded, fontError] = useFonts({ [fonts.medium]: mediumFont, [fonts.bold]: boldFont });
  const ready = launch.status !== 'opening' && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void launcher.open();
    return () => void launcher.close();
  }, [launcher]);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  if (launch.status === 'failed') {
    const retry = (): Promise<void> => launcher.open();
    return launch.problem === 'damaged' ? (
      <DamageScreen cause={launch.cause} recovery={launch.recovery} onRetry={retry} />
    ) : (
      <OpenFailedScreen cause={launch.cause} problem={launch.problem} onRetry={retry} />
    );
  }
  return (
    <ServicesContext value={launch.services}>
      <AwayCover>
        <CrashBoundary>
          <LockGate key={logGeneration} />
        </CrashBoundary>
      </AwayCover>
    </ServicesContext>
  );
}
