export { PipelineScreen as default } from '@/features/proposals/PipelineScreen';
