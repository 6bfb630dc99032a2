import { TabLayout, useIsWide } from '@/components';
import { useStaffTabs } from './useStaffTabs';

// In a wide window the side menu holds the tabs.
export const StaffTabs = () => <TabLayout tabs={useStaffTabs()} hideBar={useIsWide()} />;
