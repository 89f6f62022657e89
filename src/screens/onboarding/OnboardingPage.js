import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {CenteredMessage} from '../../components/feedback/CenteredMessage';
import {Illustration} from '../../components/illustrations/Illustration';
import {SPACING} from '../../constants/sizes';

export function OnboardingPage({pageName, width, isCurrent}) {
  const {t} = useTranslation();
  return (
    <ScrollView alwaysBounceVertical={false} style={{width}} contentContainerStyle={styles.content}>
      <View aria-hidden={!isCurrent}>
        <CenteredMessage
          graphic={<Illustration name={pageName} heightRatio={0.3} />}
          title={t(`settings.onboarding.${pageName}.title`)}
          titleVariant="headline"
          message={t(`settings.onboarding.${pageName}.message`)}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', padding: SPACING.xl},
});
