import { useWorkspace } from '@/data/me';
import { AuditorHome } from '@/features/auditor/AuditorHome';
import { PunchScreen } from '@/features/punch/PunchScreen';

export function HomeScreen() {
  const { auditor } = useWorkspace();
  return auditor ? <AuditorHome terms={auditor} /> : <PunchScreen />;
}
