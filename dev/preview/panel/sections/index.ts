import {CameraSection} from './CameraSection';
import {GpsSection} from './GpsSection';
import {MailboxSection} from './MailboxSection';
import {OutputSection} from './OutputSection';
import {PermissionsSection} from './PermissionsSection';
import {PhoneSection} from './PhoneSection';
import {RiderSection} from './RiderSection';

export const SECTIONS = [
  MailboxSection,
  RiderSection,
  GpsSection,
  CameraSection,
  PhoneSection,
  PermissionsSection,
  OutputSection,
];
