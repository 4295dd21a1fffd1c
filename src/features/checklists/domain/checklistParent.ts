/** The record that holds a checklist. */
export interface ChecklistParent {
  type: 'jobStage' | 'handover';
  id: string;
}
