import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DiaryTabs } from './DiaryTabs';

const Stack = createNativeStackNavigator();

export function DiaryStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={DiaryTabs} />
    </Stack.Navigator>
  );
}
