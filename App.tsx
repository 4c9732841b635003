import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { Shell } from '@/app/navigation/Shell';
import { StartFailure } from '@/app/navigation/StartFailure';
import { LookProviders } from '@/app/providers/LookProviders';
import { TillProviders } from '@/app/providers/TillProviders';
import type { Till } from '@/app/services/createTill';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

export function App({ starting }: { starting: Promise<Till> }): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [start, setStart] = useState<{ till: Till } | { error: unknown } | null>(null);
  useEffect(() => {
    starting.then(
      till => setStart({ till }),
      (error: unknown) => setStart({ error })
    );
  }, [starting]);

  // A till without its font still sells.
  const ready = start !== null && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  // Drawing the empty page runs the kit's libraries while SQLite starts, and not after it.
  if (!ready) return <LookProviders>{null}</LookProviders>;
  return (
    <>
      <StatusBar style="light" />
      {'till' in start ? (
        <TillProviders till={start.till}>
          <Shell />
        </TillProviders>
      ) : (
        <LookProviders>
          <StartFailure error={start.error} />
        </LookProviders>
      )}
    </>
  );
}
