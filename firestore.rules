rules_version = '2';

// Fields, writers and limits mirror functions/domain/collections.js and limits.js.
// Anything that is not allowed here, every server collection included, is denied.
service cloud.firestore {
  match /databases/{database}/documents {

    // Access

    function isOwner(accountId) {
      return request.auth != null && request.auth.uid == accountId;
    }

    function isActiveOwner(accountId) {
      return isOwner(accountId)
        && get(/databases/$(database)/documents/accounts/$(accountId)).data.status == 'active';
    }

    // Values

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value != '';
    }

    function isList(value, maxItems) {
      return value is list && value.size() <= maxItems;
    }

    function isIntBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isCents(value) {
      return value is int && value >= 0;
    }

    function isTaxRate(value) {
      return value is number && value >= 0 && value <= 30;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_~-]{1,200}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isInstant(value) {
      return isIntBetween(value, 0, 32503680000000);
    }

    function isOptionalInstant(value) {
      return value == null || isInstant(value);
    }

    function isOptionalDate(value) {
      return value == null || (value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'));
    }

    function isMediaKey(value, purpose) {
      return value is string && value.matches(request.auth.uid + '/' + purpose + '/[A-Za-z0-9_-]{1,64}');
    }

    function hasValidPosition(data) {
      return (data.lat == null && data.lng == null)
        || (data.lat is number && math.abs(data.lat) <= 90
          && data.lng is number && math.abs(data.lng) <= 180);
    }

    // Writes. Each one must raise the sync head by one in the same transaction.

    function isStampedWrite(collection) {
      let data = request.resource.data;
      let headPath = /databases/$(database)/documents/syncHeads/$(request.auth.uid);
      return isActiveOwner(data.accountId)
        && data.seq == get(headPath).data.seq + 1
        && data.seq == getAfter(headPath).data.seq
        && data.seq == getAfter(headPath).data.collectionSeqs[collection]
        && isInstant(data.updatedAt);
    }

    // `serverDefaults` maps each server-only field to the value it must start with.
    function isCreate(collection, id, ownerFields, serverDefaults) {
      let data = request.resource.data;
      return isStampedWrite(collection)
        && isId(id) && !id.matches('srv_.*')
        && data.diff(serverDefaults).affectedKeys().hasOnly(
          ownerFields.concat(['accountId', 'seq', 'deleted', 'createdAt', 'updatedAt', 'editedAt']))
        && data.deleted == false
        && isInstant(data.createdAt)
        && hasValidEditTimes(data, ownerFields);
    }

    function isUpdate(collection, ownerFields) {
      let data = request.resource.data;
      return isStampedWrite(collection)
        && resource.data.deleted == false
        && data.diff(resource.data).affectedKeys().hasOnly(
          ownerFields.concat(['seq', 'updatedAt', 'editedAt']))
        && hasValidEditTimes(data, ownerFields);
    }

    function isCreateOrUpdate(collection, id, ownerFields, serverDefaults) {
      return resource == null
        ? isCreate(collection, id, ownerFields, serverDefaults)
        : isUpdate(collection, ownerFields);
    }

    function isTombstoneWrite(collection) {
      let data = request.resource.data;
      return data.deleted == true
        && isStampedWrite(collection)
        && isOwner(resource.data.accountId)
        && resource.data.deleted == false
        && data.createdAt == resource.data.createdAt
        && data.keys().hasOnly(['accountId', 'seq', 'deleted', 'createdAt', 'updatedAt']);
    }

    function hasValidEditTimes(data, ownerFields) {
      return data.editedAt is map && data.editedAt.keys().hasOnly(ownerFields);
    }

    // Reads

    match /{collection}/{id} {
      function isSynced() {
        return collection in [
          'accounts', 'businessPages', 'contacts', 'jobs', 'notes', 'photos', 'imports', 'lineItems',
          'quotes', 'invoices', 'payments', 'availability', 'broadcasts', 'reviewRequests', 'reviews',
          'qualifications', 'webRequests', 'messages', 'supportMessages'
        ];
      }

      allow read: if isSynced() && isActiveOwner(resource.data.accountId);
      // A replay must be able to learn that a record does not exist.
      allow get: if isSynced() && resource == null && isActiveOwner(request.auth.uid);
    }

    // Collections that the owner writes

    match /syncHeads/{uid} {
      function isValidAdvance(data) {
        return data.diff(resource.data).affectedKeys().hasOnly(['seq', 'collectionSeqs', 'devices'])
          && data.seq == resource.data.seq + 1
          && data.collectionSeqs is map && data.collectionSeqs.size() <= 50
          && data.devices.diff(resource.data.devices).affectedKeys().size() <= 1;
      }

      allow get: if isActiveOwner(uid);
      allow update: if isActiveOwner(uid) && isValidAdvance(request.resource.data);
    }

    match /accounts/{uid} {
      function isValidAccount(data) {
        return isRequiredText(data.businessName, 120)
          && isTaxRate(data.taxRatePct)
          && data.autoInvoice is bool
          && data.autoReviewRequest is bool
          && data.timezone is string && data.timezone.matches('[A-Za-z][A-Za-z0-9_/+-]{1,63}');
      }

      // An inactive account reads this record and nothing else.
      allow get: if isOwner(uid);
      allow update: if isUpdate('accounts',
          ['businessName', 'taxRatePct', 'autoInvoice', 'autoReviewRequest', 'timezone'])
        && isValidAccount(request.resource.data);
    }

    match /businessPages/{uid} {
      function isValidPage(data) {
        return isText(data.phone, 40)
          && isText(data.town, 80)
          && isText(data.region, 80)
          && isList(data.trades, 10)
          && isText(data.serviceArea, 500)
          && isText(data.about, 2000)
          && (data.logoKey == null || isMediaKey(data.logoKey, 'logo'))
          && (data.coverKey == null || isMediaKey(data.coverKey, 'cover'))
          && isText(data.googleReviewUrl, 500) && data.googleReviewUrl.matches('(https://.+)?');
      }

      allow update: if isUpdate('businessPages',
          ['phone', 'town', 'region', 'trades', 'serviceArea', 'about', 'logoKey', 'coverKey',
           'googleReviewUrl'])
        && isValidPage(request.resource.data);
    }

    match /contacts/{id} {
      function isValidContact(data) {
        return data.kind in ['lead', 'customer']
          && isRequiredText(data.name, 120)
          && isText(data.company, 120)
          && isText(data.phone, 40) && isText(data.phoneLabel, 40)
          && isText(data.email, 254) && isText(data.emailLabel, 40)
          && (data.phone != '' || data.email != '')
          && isText(data.address, 300) && isText(data.addressLabel, 40)
          && isText(data.town, 80)
          && hasValidPosition(data)
          && isList(data.morePhones, 100)
          && isList(data.moreEmails, 100)
          && isList(data.moreAddresses, 100)
          && isText(data.source, 80)
          && isText(data.need, 500)
          && data.stage in [null, 'new', 'contacted', 'quoted', 'won', 'lost']
          && isOptionalInstant(data.waitingSince)
          && isOptionalDate(data.followUpOn)
          && data.archived is bool
          && isList(data.distinctFromIds, 100)
          && isList(data.matchKeys, 202)
          && isOptionalId(data.importId);
      }

      allow create, update: if isCreateOrUpdate('contacts', id,
          ['kind', 'name', 'company', 'phone', 'phoneLabel', 'email', 'emailLabel', 'address',
           'addressLabel', 'town', 'lat', 'lng', 'morePhones', 'moreEmails', 'moreAddresses', 'source',
           'need', 'stage', 'waitingSince', 'followUpOn', 'archived', 'distinctFromIds', 'importId',
           'matchKeys'], {})
        && isValidContact(request.resource.data);
    }

    match /notes/{id} {
      function isValidNote(data) {
        return isId(data.contactId)
          && isRequiredText(data.body, 5000)
          && data.pinned is bool
          && isOptionalId(data.versionOf)
          && isOptionalId(data.importId);
      }

      allow update: if isTombstoneWrite('notes');
      allow create, update: if isCreateOrUpdate('notes', id,
          ['contactId', 'body', 'pinned', 'versionOf', 'importId'], {})
        && isValidNote(request.resource.data);
    }

    match /jobs/{id} {
      function isValidJob(data) {
        return isId(data.contactId)
          && isRequiredText(data.title, 120)
          && isText(data['service'], 60)
          && isText(data.address, 300)
          && isText(data.town, 80)
          && hasValidPosition(data)
          && ((data.start == null && data.end == null)
            || (isInstant(data.start) && isInstant(data.end) && data.end > data.start))
          && isOptionalInstant(data.completedAt)
          && (data.status != 'completed' || data.completedAt != null)
          && data.sendInvoice is bool
          && data.sendReviewRequest is bool;
      }

      function isUnansweredBooking(data) {
        return data.source == 'web_booking' && data.status == 'requested';
      }

      function isAllowedStatus(status) {
        return (resource != null && status == resource.data.status)
          || (status in ['scheduled', 'in_progress', 'completed', 'cancelled']
            && (resource == null || !isUnansweredBooking(resource.data)));
      }

      allow create, update: if isCreateOrUpdate('jobs', id,
          ['contactId', 'title', 'service', 'address', 'town', 'lat', 'lng', 'start', 'end', 'status',
           'completedAt', 'sendInvoice', 'sendReviewRequest'],
          {'quoteId': null, 'source': 'pro', 'webRequestId': null})
        && isValidJob(request.resource.data)
        && isAllowedStatus(request.resource.data.status);
    }

    match /photos/{id} {
      function isValidPhoto(data) {
        return isId(data.jobId)
          && data.kind in ['before', 'after']
          && isMediaKey(data.storageKey, 'photo')
          && isIntBetween(data.width, 1, 1600)
          && isIntBetween(data.height, 1, 1600)
          && isOptionalInstant(data.takenAt);
      }

      allow update: if isTombstoneWrite('photos');
      allow create, update: if isCreateOrUpdate('photos', id,
          ['jobId', 'kind', 'storageKey', 'width', 'height', 'takenAt'], {})
        && isValidPhoto(request.resource.data);
    }

    match /imports/{id} {
      function isValidImport(data) {
        return isText(data.fileName, 255)
          && data.addedCount is int
          && data.existingCount is int
          && data.skippedCount is int;
      }

      allow create, update: if isCreateOrUpdate('imports', id,
          ['fileName', 'addedCount', 'existingCount', 'skippedCount'], {'undoneAt': null})
        && isValidImport(request.resource.data);
    }

    match /lineItems/{id} {
      function isValidLineItem(data) {
        return isRequiredText(data.name, 120)
          && isText(data.description, 2000)
          && isCents(data.unitPriceCents)
          && isText(data.unit, 40)
          && data.taxable is bool;
      }

      allow update: if isTombstoneWrite('lineItems');
      allow create, update: if isCreateOrUpdate('lineItems', id,
          ['name', 'description', 'unitPriceCents', 'unit', 'taxable'], {})
        && isValidLineItem(request.resource.data);
    }

    // Rules cannot iterate over `lines`; the server validates them and recomputes totals on send.
    function isValidDraft(data) {
      return data.status == 'draft'
        && isId(data.contactId)
        && isText(data.title, 120)
        && isText(data.notes, 2000)
        && isList(data.lines, 100)
        && isTaxRate(data.taxRatePct)
        && isCents(data.subtotalCents)
        && isCents(data.taxCents)
        && isCents(data.totalCents);
    }

    match /quotes/{id} {
      allow update: if isTombstoneWrite('quotes') && resource.data.number == null
        && resource.data.status == 'draft';
      allow create, update: if isCreateOrUpdate('quotes', id,
          ['contactId', 'title', 'notes', 'validUntil', 'lines', 'taxRatePct', 'subtotalCents',
           'taxCents', 'totalCents'],
          {'status': 'draft', 'number': null, 'publicToken': null, 'sentAt': null,
           'acceptedAt': null, 'declinedAt': null, 'jobId': null})
        && isValidDraft(request.resource.data)
        && isOptionalDate(request.resource.data.validUntil);
    }

    match /invoices/{id} {
      allow update: if isTombstoneWrite('invoices') && resource.data.number == null
        && resource.data.status == 'draft';
      allow create, update: if isCreateOrUpdate('invoices', id,
          ['contactId', 'jobId', 'title', 'notes', 'dueDate', 'lines', 'taxRatePct', 'subtotalCents',
           'taxCents', 'totalCents'],
          {'status': 'draft', 'number': null, 'publicToken': null, 'sentAt': null,
           'amountPaidCents': 0, 'paymentSessionId': null})
        && isValidDraft(request.resource.data)
        && isId(request.resource.data.jobId)
        && isOptionalDate(request.resource.data.dueDate);
    }

    match /availability/{id} {
      function isValidDay(data) {
        return data.weekday == resource.data.weekday
          && isIntBetween(data.startMin, 0, 1439)
          && isIntBetween(data.endMin, data.startMin + 1, 1440)
          && isIntBetween(data.slotMin, 30, 240)
          && isIntBetween(data.bufferMin, 0, 240)
          && data.closed is bool;
      }

      allow update: if isUpdate('availability',
          ['weekday', 'startMin', 'endMin', 'slotMin', 'bufferMin', 'closed'])
        && isValidDay(request.resource.data);
    }

    match /broadcasts/{id} {
      function isValidBroadcast(data) {
        return isId(data.jobId)
          && (resource == null || data.jobId == resource.data.jobId)
          && isRequiredText(data.title, 120)
          && isText(data.body, 2000)
          && isText(data['service'], 60)
          && isList(data.photoIds, 10)
          && isText(data.areaLabel, 80);
      }

      allow update: if isTombstoneWrite('broadcasts') && resource.data.published == false;
      allow create, update: if isCreateOrUpdate('broadcasts', id,
          ['jobId', 'title', 'body', 'service', 'photoIds', 'areaLabel'],
          {'published': false, 'publishedAt': null, 'slug': null, 'approxLat': null,
           'approxLng': null})
        && isValidBroadcast(request.resource.data);
    }

    match /qualifications/{id} {
      function isValidQualification(data) {
        return data.status == 'pending'
          && data.type in ['license', 'insurance', 'certification']
          && isRequiredText(data.title, 120)
          && isMediaKey(data.documentKey, 'qualification')
          && isOptionalDate(data.expiresOn);
      }

      allow update: if isTombstoneWrite('qualifications');
      allow create, update: if isCreateOrUpdate('qualifications', id,
          ['type', 'title', 'documentKey', 'expiresOn', 'status'], {})
        && isValidQualification(request.resource.data);
    }
  }
}
