export { default } from '@/components/reports/ReportScreen';
