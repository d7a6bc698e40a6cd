import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hint } from '@/components/atomic/Hint';
import { PillButton } from '@/components/atomic/PillButton';
import { Callout } from '@/components/molecules/Callout';
import { useBilling } from '@/hooks/useBilling';
import { layout } from '@/styles/metrics';
import { t } from '@/translations';

export function PurchaseBar({ canSubscribe }: { canSubscribe: boolean }): ReactElement {
  const { product, isBusy, problem, subscribe, restore } = useBilling();
  const terms = product && canSubscribe ? t('premium:terms', { days: product.days }) : t('premium:noCharge');
  return (
    <>
      {problem && <Callout icon="alert-outline" tone="problem" {...problem} />}
      <Hint isLive style={styles.terms}>
        {isBusy ? t('premium:working') : terms}
      </Hint>
      <View style={layout.wrap}>
        <PillButton
          mode="outlined"
          label={t('premium:restore')}
          disabled={isBusy}
          style={styles.grows}
          onPress={restore}
        />
        {canSubscribe && (
          <PillButton
            mode="contained"
            label={t('premium:subscribe')}
            disabled={isBusy}
            style={styles.grows}
            onPress={subscribe}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  terms: { textAlign: 'center' },
  grows: { flexGrow: 1 },
});
