export { ChecklistScreen as default } from '@/components/checklist/ChecklistScreen';
