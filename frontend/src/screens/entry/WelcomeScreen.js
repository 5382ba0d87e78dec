import SignInForm from '../../components/forms/SignInForm';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';

export default function WelcomeScreen() {
  return (
    <Screen>
      <Card>
        <SignInForm />
      </Card>
    </Screen>
  );
}
