import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkButton} from '../../../components/buttons/LinkButton';
import {Card} from '../../../components/cards/Card';
import {LabeledBar} from '../../../components/charts/LabeledBar';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {useOpenSheet} from '../../../hooks/useOpenSheet';

export function FacetAveragesCard({positionBars}) {
  const {t} = useTranslation();
  const openSheet = useOpenSheet();
  const [chosenLabel, setChosenLabel] = useState(null);
  const {label, facetBars} = positionBars.find(bar => bar.label === chosenLabel) ?? positionBars[0];
  const pickerTitle = t('evaluator.personForm.position');

  function openPositionPicker() {
    const options = positionBars.map(bar => ({value: bar.label, label: bar.label}));
    openSheet(<OptionSheet title={pickerTitle} options={options} value={label} onChange={setChosenLabel} />);
  }

  return (
    <Card
      title={t('report.overview.byFacet')}
      action={
        <LinkButton
          label={label}
          accessibilityLabel={`${pickerTitle}: ${label}`}
          trailingIcon="chevron-down"
          onPress={openPositionPicker}
        />
      }
    >
      {facetBars.map((barProps, index) => (
        <LabeledBar key={index} {...barProps} />
      ))}
    </Card>
  );
}
