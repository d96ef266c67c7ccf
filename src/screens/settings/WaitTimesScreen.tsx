import { Fragment, type ReactElement } from 'react';

import type { StackScreenProps } from '@/app/routes';
import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Divider';
import { Header } from '@/components/base/Header';
import { ListRow } from '@/components/base/ListRow';
import { Screen } from '@/components/base/Screen';
import { TEXTURE_LABELS } from '@/components/domain/productLabels';
import { WaitStepper } from '@/components/domain/WaitStepper';
import { TEXTURES } from '@/domain/products/product';
import { formatWait } from '@/domain/routine/formatWait';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import { useSaveFailureToast } from '@/screens/useSaveFailureToast';
import { useSettingsStore } from '@/store/appContext';

const DEFAULT_WAITS = DEFAULT_SETTINGS.waitSecByTexture;

export function WaitTimesScreen({ navigation }: StackScreenProps<'WaitTimes'>): ReactElement {
  const waitSecByTexture = useSettingsStore(({ settings }) => settings.waitSecByTexture);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const showSaveFailure = useSaveFailureToast();
  const changedTextures = TEXTURES.filter(
    (texture) => waitSecByTexture[texture] !== DEFAULT_WAITS[texture],
  );

  function saveWaits(changes: Partial<Settings['waitSecByTexture']>): void {
    updateSettings((current) => ({
      waitSecByTexture: { ...current.waitSecByTexture, ...changes },
    })).catch(showSaveFailure);
  }

  return (
    <Screen
      header={<Header title="Wait times" onBack={() => navigation.goBack()} />}
      footer={
        <Button
          label="Reset to defaults"
          icon="refresh"
          variant="secondary"
          isDisabled={changedTextures.length === 0}
          onPress={() => saveWaits(DEFAULT_WAITS)}
        />
      }
    >
      <AppText color="textSecondary">
        How long each texture gets to sink in before the next step.
      </AppText>
      <Card variant="list">
        {TEXTURES.map((texture, index) => (
          <Fragment key={texture}>
            {index > 0 && <Divider />}
            <ListRow
              title={TEXTURE_LABELS[texture]}
              subtitle={
                changedTextures.includes(texture)
                  ? `Default ${formatWait(DEFAULT_WAITS[texture])}`
                  : undefined
              }
              trailing={
                <WaitStepper
                  label={TEXTURE_LABELS[texture]}
                  waitSec={waitSecByTexture[texture]}
                  onChange={(waitSec) => saveWaits({ [texture]: waitSec })}
                />
              }
            />
          </Fragment>
        ))}
      </Card>
      <AppText variant="caption" color="textSecondary">
        A product with its own wait keeps it. The last step of a routine has no wait.
      </AppText>
    </Screen>
  );
}
