import { type ReactElement, useMemo } from 'react';

import type { StackScreenProps } from '@/app/routes';
import { Button } from '@/components/base/Button';
import { Header } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';
import { ErrorBanner } from '@/components/state/ErrorBanner';
import { MessageState } from '@/components/state/MessageState';
import { SAVE_FAILED_MESSAGE } from '@/components/state/writeMessages';
import { getUncheckedReason } from '@/domain/ingredients/getUncheckedReason';
import { useDiscardGuard } from '@/screens/useDiscardGuard';
import { useFirstWeekday } from '@/store/useFirstWeekday';

import { PlanDetails } from './PlanDetails';
import { formatUncheckedCount, PlanStatusBanner } from './PlanStatusBanner';
import { useApplyPlan } from './useApplyPlan';
import { useScheduleDraft } from './useScheduleDraft';

export function SchedulePreviewScreen({
  navigation,
}: StackScreenProps<'SchedulePreview'>): ReactElement {
  const firstWeekday = useFirstWeekday();
  const { savedProducts, isSaving, hasFailed, applyPlan } = useApplyPlan();
  const draft = useScheduleDraft(savedProducts);
  const { discardDialog, allowLeaving } = useDiscardGuard(draft.hasEdits);
  const uncheckedCount = useMemo(
    () =>
      savedProducts.filter((product) => !product.isPaused && getUncheckedReason(product)).length,
    [savedProducts],
  );

  function returnToRoutine(): void {
    allowLeaving();
    navigation.popToTop();
  }

  async function confirmPlan(): Promise<void> {
    // The user may have gone back while the write was in progress.
    if ((await applyPlan(draft.changes)) && navigation.isFocused()) returnToRoutine();
  }

  const header = <Header title="Fix my week" onBack={() => navigation.goBack()} />;
  const backButton = <Button label="Back to my routine" onPress={returnToRoutine} />;

  if (draft.changes.length === 0 && draft.unresolvedFindings.length === 0) {
    const message = 'Your week has no pairs to avoid.';
    return (
      <Screen header={header} footer={backButton}>
        <MessageState
          icon="checkmark-circle"
          title="Nothing to fix"
          message={
            uncheckedCount > 0 ? `${message} ${formatUncheckedCount(uncheckedCount)}` : message
          }
        />
      </Screen>
    );
  }

  const planButtons = (
    <>
      {hasFailed && <ErrorBanner message={SAVE_FAILED_MESSAGE} />}
      <Button
        label="Use this plan"
        isDisabled={!draft.isValid}
        isLoading={isSaving}
        onPress={() => void confirmPlan()}
      />
      <Button
        label="Keep my routine"
        variant="text"
        isDisabled={isSaving}
        onPress={returnToRoutine}
      />
    </>
  );

  return (
    <Screen header={header} footer={draft.changes.length > 0 ? planButtons : backButton}>
      <PlanStatusBanner draft={draft} uncheckedCount={uncheckedCount} />
      <PlanDetails
        draft={draft}
        firstWeekday={firstWeekday}
        onOpenProduct={(productId) => navigation.navigate('ProductEdit', { productId })}
      />
      {discardDialog}
    </Screen>
  );
}
