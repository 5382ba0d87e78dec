import { CertificationsSection, ExperienceSection } from './entrySections';
import HostedSection from './HostedSection';
import OpenJobsSection from './OpenJobsSection';
import ResourcesSection from './ResourcesSection';
import ThreadsSection from './ThreadsSection';
import TrainingSection from './TrainingSection';

/** What stands under a full profile's details, in order. Each is given `{ profile, isMine }`. */
const SECTIONS = [
  OpenJobsSection,
  ExperienceSection,
  CertificationsSection,
  TrainingSection,
  HostedSection,
  ResourcesSection,
  ThreadsSection,
];

export default function ProfileSections(props) {
  return SECTIONS.map((Section, index) => <Section key={index} {...props} />);
}
