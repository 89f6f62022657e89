import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/buttons/Button';
import {Footer} from '../../components/layout/Footer';
import {Screen} from '../../components/layout/Screen';
import {updateSettings} from '../../redux/slices/settingsSlice';
import {OnboardingPage} from './OnboardingPage';
import {PageIndicator} from './PageIndicator';

const PAGE_NAMES = ['profile', 'rating', 'ranking'];

export function OnboardingScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);
  const [pageIndex, setPageIndex] = useState(0);
  const pagerRef = useRef(null);

  function finishOnboarding() {
    dispatch(updateSettings({hasCompletedOnboarding: true}));
  }

  function showNextPage() {
    pagerRef.current.scrollTo({x: (pageIndex + 1) * pageWidth, animated: false});
    setPageIndex(pageIndex + 1);
  }

  const footer =
    pageIndex === PAGE_NAMES.length - 1 ? (
      <Footer>
        <Button label={t('settings.onboarding.start')} onPress={finishOnboarding} />
      </Footer>
    ) : (
      <Footer>
        <Button variant="outlined" label={t('settings.onboarding.skip')} onPress={finishOnboarding} />
        <Button label={t('settings.onboarding.next')} onPress={showNextPage} />
      </Footer>
    );

  return (
    <Screen isRoot title={t('common.appName')} background="surface" footer={footer}>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({nativeEvent}) => setPageWidth(nativeEvent.layout.width)}
        onScroll={({nativeEvent}) => setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))}
      >
        {PAGE_NAMES.map((pageName, index) => (
          <OnboardingPage
            key={pageName}
            pageName={pageName}
            width={pageWidth}
            isCurrent={index === pageIndex}
          />
        ))}
      </ScrollView>
      <PageIndicator pageIndex={pageIndex} pageCount={PAGE_NAMES.length} />
    </Screen>
  );
}
