import {CameraSection} from './CameraSection';
import {CoachSection} from './CoachSection';
import {DevicesSection} from './DevicesSection';
import {GpsSection} from './GpsSection';
import {LightsSection} from './LightsSection';
import {MailboxSection} from './MailboxSection';
import {OutputSection} from './OutputSection';
import {PermissionsSection} from './PermissionsSection';
import {PhoneSection} from './PhoneSection';
import {RiderSection} from './RiderSection';

export const SECTIONS = [
  MailboxSection,
  RiderSection,
  GpsSection,
  DevicesSection,
  LightsSection,
  CameraSection,
  CoachSection,
  PhoneSection,
  PermissionsSection,
  OutputSection,
];
