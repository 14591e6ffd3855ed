import { formatAge, formatHeight, formatWeight } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { IconTile, ListGroup, ListRow, PendingMark, Screen } from '../../components/ui/index.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatient } from '../../hooks/usePatient.js';
import { useSession } from '../../hooks/useSession.js';
import { useUnitSystem } from '../../hooks/useUnitSystem.js';
import { VerifyEmailCard } from '../auth/index.js';

const SECTIONS = [
  {
    title: 'Your medicines',
    links: [
      { path: '/history', icon: 'time', title: 'History', subtitle: 'Every dose and symptom' },
      {
        path: '/insights',
        icon: 'stats-chart',
        title: 'Insights',
        subtitle: 'Patterns in your doses',
      },
      {
        path: '/inventory',
        icon: 'cube',
        title: 'Supply',
        subtitle: 'What is left, and when to refill',
      },
      {
        path: '/alerts',
        icon: 'notifications',
        title: 'Alerts',
        subtitle: 'What needs your attention',
      },
      {
        path: '/recommendations',
        icon: 'bulb',
        title: 'Recommendations',
        subtitle: 'Suggestions, each with its reason',
      },
    ],
  },
  {
    title: 'Account',
    links: [
      {
        path: '/sharing',
        icon: 'people',
        title: 'Sharing',
        subtitle: 'Professionals who can follow you',
      },
      {
        path: '/export',
        icon: 'document-text',
        title: 'Export',
        subtitle: 'A report, a spreadsheet or all your data',
      },
      {
        path: '/settings',
        icon: 'settings',
        title: 'Settings',
        subtitle: 'Reminders, units, theme and privacy',
      },
    ],
  },
];

export function YouScreen() {
  const router = useRouter();
  const email = useSession((session) => session.email);
  return (
    <Screen title="You" overline={email}>
      <ListGroup>
        <ProfileRow onPress={() => router.push('/profile')} />
      </ListGroup>
      <VerifyEmailCard />
      {SECTIONS.map(({ title, links }) => (
        <ListGroup key={title} title={title}>
          {links.map(({ path, ...rowProps }) => (
            <ListRow key={path} {...rowProps} onPress={() => router.push(path)} />
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}

function formatProfileSummary({ profile, unitSystem, now }) {
  if (!profile) return 'Complete your profile';
  return [
    formatAge(profile.birthDate, now),
    formatWeight(profile.weightKg, unitSystem),
    formatHeight(profile.heightCm, unitSystem).replaceAll(' ', '\u00A0'),
  ].join(' · ');
}

function ProfileRow({ onPress }) {
  const displayName = useSession((session) => session.user?.displayName);
  const profile = usePatient((patient) => patient.profile);
  const isPending = usePatient((patient) => patient.pendingIds.has(patient.profile?.id));
  const summary = formatProfileSummary({ profile, unitSystem: useUnitSystem(), now: useNow() });
  return (
    <ListRow
      leading={<IconTile name="person" size={56} />}
      title={displayName}
      subtitle={summary}
      aria-label={`Profile: ${displayName}, ${summary}`}
      onPress={onPress}
    >
      {isPending && <PendingMark />}
    </ListRow>
  );
}
