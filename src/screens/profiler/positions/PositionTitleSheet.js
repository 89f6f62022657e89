import {MAX_POSITION_TITLE_LENGTH} from '@facetwise/domain/limits.js';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {createNameFieldSchema} from '../../../components/inputs/fieldSchemas';
import {TextPromptSheet} from '../../../components/sheets/TextPromptSheet';
import {selectIsTitleInUse} from '../../../redux/selectors/positionSelectors';

/** Asks for a unique title. `positionId` is the position being renamed, if any. */
export function PositionTitleSheet({positionId, ...sheetProps}) {
  const {t} = useTranslation();
  const store = useStore();
  const schema = createNameFieldSchema(t, MAX_POSITION_TITLE_LENGTH)
    .required(t('profiler.positions.titleRequired'))
    .test(
      'unique',
      t('profiler.positions.titleInUse'),
      (title = '') => !selectIsTitleInUse(store.getState(), title, positionId),
    );
  return (
    <TextPromptSheet
      label={t('profiler.positions.titleLabel')}
      schema={schema}
      autoCapitalize="words"
      {...sheetProps}
    />
  );
}
