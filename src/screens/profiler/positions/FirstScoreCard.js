import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {Button} from '../../../components/buttons/Button';
import {LinkButton} from '../../../components/buttons/LinkButton';
import {Card} from '../../../components/cards/Card';
import {IconDisc} from '../../../components/cards/IconDisc';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {Row} from '../../../components/layout/Row';
import {TitleBlock} from '../../../components/text/TitleBlock';
import {useFocusedSelector} from '../../../hooks/useFocusedSelector';
import {useProfileChooser} from '../../../hooks/useProfileChooser';
import {useStartEvaluation} from '../../../hooks/useStartEvaluation';
import {useTheme} from '../../../hooks/useTheme';
import {ROUTES} from '../../../navigation/routeNames';
import {selectFirstScoreStep} from '../../../redux/selectors/firstScoreSelectors';
import {selectPeople} from '../../../redux/selectors/personSelectors';

const STEPS = ['profile', 'person', 'rating'];

export function FirstScoreCard() {
  const {t} = useTranslation();
  const {isCompact} = useTheme();
  const navigation = useNavigation();
  const store = useStore();
  const step = useFocusedSelector(selectFirstScoreStep);
  const choosePositionToProfile = useProfileChooser();
  const startEvaluation = useStartEvaluation();

  if (step === null) {
    return null;
  }

  function choosePersonToRate() {
    const people = selectPeople(store.getState());
    navigation.navigate(ROUTES.EVALUATOR);
    if (people.length === 1) {
      startEvaluation({personId: people[0].id});
    }
  }

  const stepActions = {
    profile: choosePositionToProfile,
    person: () => navigation.navigate(ROUTES.PERSON_FORM),
    rating: choosePersonToRate,
  };
  const stepIndex = STEPS.indexOf(step);
  const action = {label: t(`profiler.firstScore.${step}.action`), onPress: stepActions[step]};

  return (
    <Card>
      <Row>
        <IconDisc icon="flag-checkered" accent="blue" />
        <TitleBlock
          title={t(`profiler.firstScore.${step}.title`)}
          subtitle={t('profiler.firstScore.progress', {stepNumber: stepIndex + 1, stepCount: STEPS.length})}
        />
        {!isCompact && <LinkButton {...action} />}
      </Row>
      <ProgressBar percentage={(100 * stepIndex) / STEPS.length} />
      {isCompact && <Button variant="outlined" {...action} />}
    </Card>
  );
}
