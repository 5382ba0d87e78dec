import OpenJobsSection from '../jobs/OpenJobsSection';
import ResourcesSection from '../resources/ResourcesSection';
import HostedSection from '../workshops/HostedSection';
import TrainingSection from '../workshops/TrainingSection';
import { CertificationsSection, ExperienceSection } from './entrySections';
import ThreadsSection from './ThreadsSection';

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

export const ProfileSections = (props) =>
  SECTIONS.map((Section, index) => <Section key={index} {...props} />);
