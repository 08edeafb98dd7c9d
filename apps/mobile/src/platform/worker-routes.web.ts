// A browser fetches each route when it is opened, except these: an import puts them in the first script, which every
// device keeps offline. They are the ones that someone with no role can open.
import '@/app/_layout';
import '@/app/+not-found';
import '@/app/sign-in';
import '@/app/workspaces';
import '@/app/(app)/_layout';
import '@/app/(app)/index';
import '@/app/(app)/alerts';
import '@/app/(app)/history';
import '@/app/(app)/leave';
import '@/app/(app)/receipts';
import '@/app/(app)/record/[membershipId]/[date]';
import '@/app/(app)/security';
import '@/app/(app)/settings';
import '@/app/(app)/shifts';
import '@/app/(app)/timesheet/[membershipId]';
