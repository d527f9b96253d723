import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { ChildFormScreen } from '../screens/ChildForm/ChildFormScreen';
import { ChildProfileScreen } from '../screens/ChildProfile/ChildProfileScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { DevicesScreen } from '../screens/Devices/DevicesScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { JoinCircleScreen } from '../screens/JoinCircle/JoinCircleScreen';
import { MembersScreen } from '../screens/Members/MembersScreen';
import { NewInviteScreen } from '../screens/NewInvite/NewInviteScreen';
import { PasskeysScreen } from '../screens/Passkeys/PasskeysScreen';
import { ReportScreen } from '../screens/Report/ReportScreen';
import { EndShiftScreen } from '../screens/Shift/EndShiftScreen';
import { HandoffScreen } from '../screens/Shift/HandoffScreen';
import { StartShiftScreen } from '../screens/Shift/StartShiftScreen';
import { UnsentWritesScreen } from '../screens/UnsentWrites/UnsentWritesScreen';
import { DiaryTabs } from './DiaryTabs';

const Stack = createNativeStackNavigator();

export function DiaryStack() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Tabs" component={DiaryTabs} />
      <Stack.Screen name="ChildForm" component={ChildFormScreen} />
      <Stack.Screen name="ChildProfile" component={ChildProfileScreen} />
      <Stack.Screen name="JoinCircle" component={JoinCircleScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="NewInvite" component={NewInviteScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="StartShift" component={StartShiftScreen} />
      <Stack.Screen name="EndShift" component={EndShiftScreen} />
      <Stack.Screen name="Handoff" component={HandoffScreen} />
      <Stack.Screen name="UnsentWrites" component={UnsentWritesScreen} />
    </Stack.Navigator>
  );
}
