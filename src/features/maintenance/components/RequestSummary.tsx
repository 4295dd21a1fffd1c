import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MaintenanceRequest } from '../../../shared/domain/records';
import { joinDetails, splitAddress } from '../../../shared/domain/text';
import { usePermission, useRecord } from '../../../shared/sync';
import { PhotoGrid, Text } from '../../../shared/ui';
import { CustomerSection } from './CustomerSection';
import { RequestProgress } from './RequestProgress';
import { RequestStatusPill } from './RequestStatusPill';
import { RequestTriage } from './RequestTriage';

interface RequestSummaryProps {
  request: MaintenanceRequest;
  rejectionId: string | undefined;
}

/** Everything above a request's history. */
export function RequestSummary({ request, rejectionId }: RequestSummaryProps): ReactNode {
  const isStaff = usePermission('actAsStaff');
  // Undefined for a customer, whose replica holds `portalJob`.
  const job = useRecord('job', request.jobId);
  return (
    <>
      <View className="gap-2">
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5} selectable>
          {request.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <RequestStatusPill request={request} />
          <Text variant="secondary" className="shrink">
            {joinDetails(job && splitAddress(job.address).street, request.area)}
          </Text>
        </View>
      </View>
      {request.description && request.description !== request.title ? (
        <Text selectable>{request.description}</Text>
      ) : null}
      {request.photoPaths.length > 0 && <PhotoGrid paths={request.photoPaths} />}
      {isStaff ? (
        <RequestTriage request={request} rejectionId={rejectionId} />
      ) : (
        <RequestProgress request={request} />
      )}
      {job && <CustomerSection job={job} raisedBy={request.raisedBy} />}
    </>
  );
}
