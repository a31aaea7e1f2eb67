import type { RootScreenProps } from '../../state/routes';
import { useStorageAccess } from '../../state/useStorageAccess';
import { Button, Footer, Screen } from '../../ui';
import { AccessDeniedNotice } from './AccessDeniedNotice';
import { Introduction } from './Introduction';

/** Never navigates onward: the application replaces it as soon as access is granted. */
export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>) {
  const { isDenied, requestAccess } = useStorageAccess();

  if (isDenied) {
    const openPrivacy = () => navigation.navigate('Privacy');
    return (
      <Screen>
        <AccessDeniedNotice />
        <Footer link={{ label: 'How your files stay private', onPress: openPrivacy }}>
          <Button size="footer" label="Try again" onPress={requestAccess} />
        </Footer>
      </Screen>
    );
  }
  return (
    <Screen>
      <Introduction />
      <Footer caption="Opens Android settings">
        <Button size="footer" label="Grant access" onPress={requestAccess} />
      </Footer>
    </Screen>
  );
}
