import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useImportFlow } from '@vitrine/client';
import { IMPORT_WORDING } from '@vitrine/domain';
import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../context/ServicesContext';
import type { RootScreenProps } from '../../navigation/routes';
import { ChooseFileStep } from './ChooseFileStep';
import { ColumnsStep } from './ColumnsStep';
import { MatchingStep } from './MatchingStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';
import { StepIndicator } from './StepIndicator';

export function ImportScreen({ navigation }: RootScreenProps<'Import'>) {
  const { documentPicker } = useServices();
  const flow = useImportFlow();
  const { step, leaveWarning } = flow;
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const canStepBack = step.name === 'matching' || step.name === 'review';

  usePreventRemove(leaveWarning !== null, ({ data }) => {
    if (canStepBack) flow.showColumns();
    else setLeaveAction(data.action);
  });

  const chooseFile = () => void flow.chooseFile(() => documentPicker.pickDocument());

  return (
    <Screen>
      <ScreenHeader
        title="Import"
        leading={canStepBack ? 'back' : 'close'}
        onLeadingPress={canStepBack ? flow.showColumns : navigation.goBack}
      />
      {step.name !== 'result' && <StepIndicator currentIndex={step.index} />}
      {step.name === 'file' && <ChooseFileStep flow={flow} onChooseFile={chooseFile} />}
      {step.name === 'columns' && (
        <ColumnsStep
          flow={flow}
          mapping={step.mapping}
          errors={step.errors}
          onChangeFile={chooseFile}
        />
      )}
      {step.name === 'matching' && <MatchingStep progress={step.progress} />}
      {step.name === 'review' && <ReviewStep review={step.review} onImport={flow.startImport} />}
      {step.name === 'result' && (
        <ResultStep
          run={step.run}
          onMatchAgain={flow.showColumns}
          onDone={(status) =>
            navigation.popTo('Tabs', { screen: status === 'owned' ? 'Collection' : 'Wishlist' })
          }
        />
      )}
      <ConfirmSheet
        isOpen={leaveAction !== null}
        {...IMPORT_WORDING.leaveQuestion}
        message={leaveWarning ?? undefined}
        isDestructive
        onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
        onClose={() => setLeaveAction(null)}
      />
    </Screen>
  );
}
