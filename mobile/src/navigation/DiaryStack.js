import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { DevicesScreen } from '../screens/Devices/DevicesScreen';
import { JoinCircleScreen } from '../screens/JoinCircle/JoinCircleScreen';
import { MembersScreen } from '../screens/Members/MembersScreen';
import { NewInviteScreen } from '../screens/NewInvite/NewInviteScreen';
import { PasskeysScreen } from '../screens/Passkeys/PasskeysScreen';
import { ReportScreen } from '../screens/Report/ReportScreen';
import { DiaryTabs } from './DiaryTabs';

const Stack = createNativeStackNavigator();

export function DiaryStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={DiaryTabs} />
      <Stack.Screen name="JoinCircle" component={JoinCircleScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="NewInvite" component={NewInviteScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
    </Stack.Navigator>
  );
}
