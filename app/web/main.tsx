import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from '../src/app/App';
import { reportCrash } from '../src/shared/device/crashReports';
import { loadPdfEngine } from '../src/shared/device/drawPdf.web';
import { hasKeptPassport } from '../src/shared/device/pdfFiles.web';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// A kept passport must show offline, when its renderer can no longer be fetched.
hasKeptPassport()
  .then(isKept => (isKept ? loadPdfEngine() : null))
  .catch(reportCrash);
