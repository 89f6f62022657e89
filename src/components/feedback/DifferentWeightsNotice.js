import {useTranslation} from 'react-i18next';
import {Notice} from './Notice';

export function DifferentWeightsNotice({message}) {
  const {t} = useTranslation();
  return <Notice icon="scale-unbalanced" message={message ?? t('results.differentWeights')} />;
}
