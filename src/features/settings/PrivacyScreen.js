import { Screen } from '../../components/ui/index.js';
import { useSession } from '../../hooks/useSession.js';
import { TopicCard } from './components/TopicCard.js';

const TOPICS_BY_ROLE = {
  patient: [
    {
      icon: 'server',
      title: 'What is stored',
      text: 'Your name, email, profile, plans, doses, symptoms and alerts are stored in your account, on Google’s Firebase servers. This phone keeps an encrypted copy so that Dosewave works offline.',
    },
    {
      icon: 'people',
      title: 'Who can see it',
      text: 'In the app, only you and the verified professionals you invite. They can propose a plan, but cannot change your records. When you stop sharing, their access ends at once.',
    },
  ],
  hcp: [
    {
      icon: 'server',
      title: 'What is stored',
      text: 'Your name, email, licence number and specialty are stored on Google’s Firebase servers. An administrator sees them to verify you. Patients who invite you see your name.',
    },
    {
      icon: 'people',
      title: 'Your patients’ records',
      text: 'You see a patient’s records only while they share them with you. None is saved on this phone.',
    },
  ],
  admin: [
    {
      icon: 'server',
      title: 'What is stored',
      text: 'Your name and email are stored on Google’s Firebase servers. You see professionals’ details in order to verify them, and no patient’s records.',
    },
  ],
};

const SHARED_TOPICS = [
  {
    icon: 'eye-off',
    title: 'No tracking',
    text: 'Dosewave has no advertising and no analytics. Its emails and alert notifications never name a medicine.',
  },
  {
    icon: 'trash',
    title: 'Erasing your data',
    text: 'Delete your account in Settings to erase your data from the server and from this phone. Sign out of any other phone first, to remove its copy too.',
  },
];

export function PrivacyScreen() {
  const role = useSession((session) => session.user?.role);
  const topics = [...(TOPICS_BY_ROLE[role] ?? []), ...SHARED_TOPICS];
  return (
    <Screen title="Privacy">
      {topics.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </Screen>
  );
}
