import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/cards/Card';
import {getAccentName} from '../../../constants/colors';
import {RADIUS} from '../../../constants/sizes';
import {useTheme} from '../../../hooks/useTheme';

/** A bar with one segment per facet. The rows below it give the same shares as text. */
export function ShareCard({profile, action}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Card title={t('profiler.profile.shares')} action={action}>
      <View aria-hidden style={[styles.bar, profile.length === 0 && {backgroundColor: colors.track}]}>
        {profile.map(({facetId, weight}, index) => (
          <View key={facetId} style={{flex: weight, backgroundColor: colors[getAccentName(index)]}} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {height: 12, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: RADIUS.round},
});
