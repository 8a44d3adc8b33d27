import type { ErrorCode } from '../../types/api';

/** The codes of errors that arise on the phone. */
type LocalErrorCode =
  | 'network_error'
  | 'storage_full'
  | 'timeout'
  | 'unexpected_response'
  | 'unknown';

/** User-facing wording by error `code`. Values take no interpolation variables. */
export const errors = {
  network_error: "Can't reach the server. Check your signal and try again.",
  storage_full:
    "This phone's storage is full. Free up some space and try again.",
  timeout: 'The server took too long to answer. Try again.',
  unexpected_response:
    "Can't reach the server. If this Wi-Fi has a sign-in page, open it or use mobile data.",
  unknown: 'Something went wrong. Try again.',

  account_deactivated: 'This account was deactivated. Contact your company.',
  building_label_in_use: 'This property already has a building with this name.',
  checksum_mismatch: 'The photo was damaged on the way. Send it again.',
  email_in_use: 'Someone already uses this email.',
  export_too_large:
    'There is too much to export at once. Choose fewer days or one property.',
  forbidden: "You don't have access to this.",
  id_conflict: 'This conflicts with a record that was already saved.',
  incorrect_password: "That isn't your current password.",
  internal_error: 'The server had a problem. Try again in a moment.',
  invalid_credentials: 'Wrong email or password.',
  invalid_logo: "This image can't be read. Choose a PNG or JPEG.",
  invalid_photo: "This photo can't be read. Take it again.",
  invalid_request:
    "Some of these details weren't accepted. Check them and try again.",
  invalid_signature: 'This link has expired. Refresh and try again.',
  invalid_token: 'Your session ended. Sign in again.',
  last_admin: 'The company needs an admin. Make someone else an admin first.',
  low_contrast:
    'This color has too little contrast with the dark background. Choose a lighter one.',
  not_found: 'This is no longer available.',
  payload_too_large: 'This is too large to send.',
  photo_already_used:
    'This photo already belongs to another pickup. Take a new one.',
  photo_not_found: "The photo didn't reach the server. Send it again.",
  photo_required: 'Take a photo to mark this unit collected.',
  porter_unavailable:
    'One of these people is no longer an active porter. Choose the porters again.',
  property_archived:
    'This property is archived. Restore it to change its routes.',
  property_has_history:
    'This property has service history, so nothing in it can be deleted. Archive or deactivate instead.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  reason_required: 'Choose a reason first.',
  return_visit_completed: 'The porter has already made this return visit.',
  service_closed:
    "This night is over or cancelled, so its porters can't change.",
  service_unavailable: 'The server is unavailable. Try again in a moment.',
  sms_not_configured: 'SMS is not configured, so nothing was sent.',
  unit_column_not_found:
    'No column is headed “Unit” or “Apt”. Choose the column that holds the unit numbers.',
  unit_list_damaged:
    "This file is damaged or isn't an Excel workbook. Export it again as .xlsx or CSV.",
  unit_list_empty: 'This file is empty.',
  unit_list_invalid_quotes:
    'A quotation mark in this file is never closed. Remove it, or export the file again.',
  unit_list_not_utf8:
    "This file's text isn't UTF-8. Save it again as “CSV UTF-8” or as an Excel workbook (.xlsx).",
  unit_list_too_large:
    'This workbook is over the limit of 100 MB unpacked or 10 million cells. Copy the units to a new file.',
  unit_list_too_long:
    'This list is over the limit of 20,000 units or 200,000 rows. Split it into smaller files.',
  unit_list_unsupported:
    "PDFs, old Excel files (.xls) and files with a password can't be read. Export the list as .xlsx or CSV.",
  unit_not_on_route:
    "This unit isn't on an active route, so no porter would see the request.",
  unit_number_in_use: 'This building already has a unit with this number.',
  unsupported_media_type: "This type of file isn't supported.",
} satisfies Record<ErrorCode | LocalErrorCode, string>;
