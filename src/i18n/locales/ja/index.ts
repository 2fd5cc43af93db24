import about from './about';
import backup from './backup';
import booking from './booking';
import calendar from './calendar';
import checkout from './checkout';
import clients from './clients';
import cloud from './cloud';
import common from './common';
import currencies from './currencies';
import expenses from './expenses';
import followUps from './followUps';
import gaps from './gaps';
import home from './home';
import importer from './importer';
import ledger from './ledger';
import loyalty from './loyalty';
import messages from './messages';
import nails from './nails';
import onboarding from './onboarding';
import photos from './photos';
import portfolio from './portfolio';
import posters from './posters';
import reports from './reports';
import settings from './settings';
import supplies from './supplies';
import timeOff from './timeOff';

export default {
  about,
  backup,
  booking,
  calendar,
  checkout,
  clients,
  cloud,
  common,
  currencies,
  expenses,
  followUps,
  gaps,
  home,
  importer,
  ledger,
  loyalty,
  messages,
  nails,
  onboarding,
  photos,
  portfolio,
  posters,
  reports,
  settings,
  supplies,
  timeOff,
};
