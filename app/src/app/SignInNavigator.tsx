import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CodeScreen } from '../screens/CodeScreen';
import { SignInScreen } from '../screens/SignInScreen';
import type { SignInRoutes } from '../shared/routes';

const Stack = createNativeStackNavigator<SignInRoutes>();

export const SignInNavigator = () => (
  <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </Stack.Navigator>
);
