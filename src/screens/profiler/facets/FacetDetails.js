import {RATING_LEVELS} from '@facetwise/domain/ratingLevels.js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/cards/Card';
import {InsightCard} from '../../../components/cards/InsightCard';
import {Notice} from '../../../components/feedback/Notice';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {AppText} from '../../../components/text/AppText';
import {Caption} from '../../../components/text/Caption';
import {InlineDetail} from '../../../components/text/InlineDetail';
import {getFacetIcon} from '../../../constants/icons';

/** A facet that the user cannot edit. */
export function FacetDetails({facet, lockReason}) {
  const {t} = useTranslation();
  return (
    <ScreenScrollView>
      <InsightCard
        icon={getFacetIcon(facet)}
        accent="blue"
        title={facet.name}
        description={facet.description}
      />
      {facet.levelDescriptions && (
        <Card title={t('profiler.facetForm.guide')}>
          {RATING_LEVELS.map(({key, minValue, maxValue}, levelIndex) => (
            <View key={key}>
              <AppText variant="label">
                {t(`common.levels.${key}`)}
                <InlineDetail text={t('profiler.facetForm.levelRange', {minValue, maxValue})} />
              </AppText>
              <Caption>{facet.levelDescriptions[levelIndex]}</Caption>
            </View>
          ))}
        </Card>
      )}
      {facet.interviewQuestion ? (
        <InsightCard
          icon="chat-question-outline"
          accent="purple"
          title={t('profiler.facetForm.question')}
          description={facet.interviewQuestion}
        />
      ) : null}
      <Notice icon="lock-outline" message={lockReason} />
    </ScreenScrollView>
  );
}
