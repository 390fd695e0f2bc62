export { ExportSheet } from './components/ExportSheet';
export { ReportLinkScreen } from './screens/ReportLinkScreen';
export { ReportScreen } from './screens/ReportScreen';
