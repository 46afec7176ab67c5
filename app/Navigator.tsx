import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';

import { ProfileSetup } from '@/components/profiles/ProfileSetup';
import { Welcome } from '@/components/profiles/Welcome';
import { useDataStore } from '@/context/AppContext';
import type { Routes } from '@/context/navigation';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { CorrectionEditorScreen } from './screens/accounts/CorrectionEditorScreen';
import { OvertimeAccountScreen } from './screens/accounts/OvertimeAccountScreen';
import { PayoutEditorScreen } from './screens/accounts/PayoutEditorScreen';
import { TimeAccountMonthScreen } from './screens/accounts/TimeAccountMonthScreen';
import { TimeAccountScreen } from './screens/accounts/TimeAccountScreen';
import { VacationEditorScreen } from './screens/accounts/VacationEditorScreen';
import { VacationScreen } from './screens/accounts/VacationScreen';
import { BackupScreen } from './screens/general/BackupScreen';
import { HelpPageScreen } from './screens/general/HelpPageScreen';
import { HelpScreen } from './screens/general/HelpScreen';
import { PrintMonthScreen } from './screens/general/PrintMonthScreen';
import { ReportsScreen } from './screens/general/ReportsScreen';
import { UnlockScreen } from './screens/general/UnlockScreen';
import { CalculationScreen } from './screens/pay/CalculationScreen';
import { MonthInputsScreen } from './screens/pay/MonthInputsScreen';
import { PresetsScreen } from './screens/pay/PresetsScreen';
import { RuleEditorScreen } from './screens/pay/RuleEditorScreen';
import { RulesScreen } from './screens/pay/RulesScreen';
import { SlipCheckScreen } from './screens/pay/SlipCheckScreen';
import { WhatIfScreen } from './screens/pay/WhatIfScreen';
import { YearOverviewScreen } from './screens/pay/YearOverviewScreen';
import { AbsenceScreen } from './screens/planning/AbsenceScreen';
import { AppointmentTemplateEditorScreen } from './screens/planning/AppointmentTemplateEditorScreen';
import { CalendarScreen } from './screens/planning/CalendarScreen';
import { DayDetailScreen } from './screens/planning/DayDetailScreen';
import { ExpenseTemplateEditorScreen } from './screens/planning/ExpenseTemplateEditorScreen';
import { HolidayEditorScreen } from './screens/planning/HolidayEditorScreen';
import { HolidaysScreen } from './screens/planning/HolidaysScreen';
import { RotationScreen } from './screens/planning/RotationScreen';
import { ShiftEditorScreen } from './screens/planning/ShiftEditorScreen';
import { ShiftsScreen } from './screens/planning/ShiftsScreen';
import { TemplatesScreen } from './screens/planning/TemplatesScreen';
import { ContractEditorScreen } from './screens/settings/ContractEditorScreen';
import { LayoutEditorScreen } from './screens/settings/LayoutEditorScreen';
import { LayoutsScreen } from './screens/settings/LayoutsScreen';
import { PayRateEditorScreen } from './screens/settings/PayRateEditorScreen';
import { PaySettingsScreen } from './screens/settings/PaySettingsScreen';
import { ProfileEditorScreen } from './screens/settings/ProfileEditorScreen';
import { ProfilesScreen } from './screens/settings/ProfilesScreen';
import { TaxEditorScreen } from './screens/settings/TaxEditorScreen';
import { WidgetsScreen } from './screens/settings/WidgetsScreen';

const Stack = createStackNavigator<Routes>();

/** A modal card fills the screen, so that a form has all the room above the keyboard. */
const MODAL_OPTIONS = { ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false };

const PROFILE_SCREENS = (
  <>
    <Stack.Screen name="Calendar" component={CalendarScreen} />
    <Stack.Screen name="Shifts" component={ShiftsScreen} />
    <Stack.Screen name="Templates" component={TemplatesScreen} />
    <Stack.Screen name="Holidays" component={HolidaysScreen} />
    <Stack.Screen name="Calculation" component={CalculationScreen} />
    <Stack.Screen name="YearOverview" component={YearOverviewScreen} />
    <Stack.Screen name="Rules" component={RulesScreen} />
    <Stack.Screen name="Presets" component={PresetsScreen} />
    <Stack.Screen name="PaySettings" component={PaySettingsScreen} />
    <Stack.Screen name="TimeAccount" component={TimeAccountScreen} />
    <Stack.Screen name="TimeAccountMonth" component={TimeAccountMonthScreen} />
    <Stack.Screen name="OvertimeAccount" component={OvertimeAccountScreen} />
    <Stack.Screen name="Vacation" component={VacationScreen} />
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="PrintMonth" component={PrintMonthScreen} />
    <Stack.Screen name="Layouts" component={LayoutsScreen} />
    <Stack.Screen name="Widgets" component={WidgetsScreen} />
    <Stack.Screen name="Unlock" component={UnlockScreen} />
    <Stack.Screen name="Profiles" component={ProfilesScreen} />
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Group screenOptions={MODAL_OPTIONS}>
      <Stack.Screen name="DayDetail" component={DayDetailScreen} />
      <Stack.Screen name="Absence" component={AbsenceScreen} />
      <Stack.Screen name="Rotation" component={RotationScreen} />
      <Stack.Screen name="ShiftEditor" component={ShiftEditorScreen} />
      <Stack.Screen name="AppointmentTemplateEditor" component={AppointmentTemplateEditorScreen} />
      <Stack.Screen name="ExpenseTemplateEditor" component={ExpenseTemplateEditorScreen} />
      <Stack.Screen name="HolidayEditor" component={HolidayEditorScreen} />
      <Stack.Screen name="MonthInputs" component={MonthInputsScreen} />
      <Stack.Screen name="SlipCheck" component={SlipCheckScreen} />
      <Stack.Screen name="WhatIf" component={WhatIfScreen} />
      <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
      <Stack.Screen name="PayRateEditor" component={PayRateEditorScreen} />
      <Stack.Screen name="ContractEditor" component={ContractEditorScreen} />
      <Stack.Screen name="TaxEditor" component={TaxEditorScreen} />
      <Stack.Screen name="CorrectionEditor" component={CorrectionEditorScreen} />
      <Stack.Screen name="PayoutEditor" component={PayoutEditorScreen} />
      <Stack.Screen name="VacationEditor" component={VacationEditorScreen} />
      <Stack.Screen name="LayoutEditor" component={LayoutEditorScreen} />
    </Stack.Group>
  </>
);

export function Navigator() {
  const { colors, isDark } = useTheme();
  const profileId = useDataStore((state) => state.payroll?.profile.id);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    // Another profile starts a new stack, so no screen keeps state from the previous one.
    <NavigationContainer
      key={profileId}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.screen } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        {profileId ? PROFILE_SCREENS : <Stack.Screen name="Welcome" component={Welcome} />}
        <Stack.Screen name="ProfileSetup" component={ProfileSetup} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
          <Stack.Screen name="HelpPage" component={HelpPageScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
