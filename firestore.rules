rules_version = '2';

// Whatever is not allowed here is denied. Functions use the Admin SDK, which bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {

    // Identity

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasClaim(name, value) {
      return request.auth != null && request.auth.token.get(name, null) == value;
    }

    // The id of a user's document is their uid, alone or followed by an underscore.
    function getOwnerId(documentId) {
      return documentId.split('_')[0];
    }

    function getData(collection, documentId) {
      return get(/databases/$(database)/documents/$(collection)/$(documentId)).data;
    }

    // Claims stay in an ID token for up to 1 h, so whatever must end at once is read from a
    // document: the care link here, and the account status in canWrite.
    function isLinkedHcp(patientId) {
      return hasClaim('hcpStatus', 'verified')
        && isOwnActiveLink(getData('careLinks', patientId + '_' + request.auth.token.email.lower()));
    }

    function isOwnActiveLink(link) {
      return link.status == 'active' && isUser(link.hcpId);
    }

    function canReadPatient(patientId) {
      return isUser(patientId) || isLinkedHcp(patientId);
    }

    function canWrite(documentId) {
      return isUser(getOwnerId(documentId))
        && getData('users', request.auth.uid).accountStatus == 'active';
    }

    function canWriteAsPatient(documentId) {
      return hasClaim('role', 'patient') && canWrite(documentId);
    }

    // Field validation. Each function takes a key of the incoming document.

    function getField(key) {
      return request.resource.data.get(key, null);
    }

    function isNull(key) {
      return request.resource.data.get(key, null) == null;
    }

    function isText(key, maxLength) {
      let value = request.resource.data[key];
      return value is string && value.size() <= maxLength;
    }

    function isInRange(key, min, max) {
      let value = request.resource.data[key];
      return value is number && value >= min && value <= max;
    }

    function isAmount(key) {
      let value = request.resource.data[key];
      return value is number && value > 0 && value <= 1000000;
    }

    // Epoch milliseconds, up to the year 2200.
    function isInstant(key) {
      return isInRange(key, 0, 7258118400000);
    }

    function isDate(key) {
      return request.resource.data[key].matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isTimeZone(key) {
      return request.resource.data[key].matches('[A-Za-z0-9_+:/-]{1,64}');
    }

    function isOwnId(key) {
      return isText(key, 300) && getOwnerId(request.resource.data[key]) == request.auth.uid;
    }

    function isIdList(key, maxCount) {
      let value = request.resource.data[key];
      return value is list && value.size() <= maxCount && value.join('').size() <= maxCount * 200;
    }

    function hasDose() {
      return isText('drugId', 300)
        && (isNull('doseMg') ? isAmount('unitCount') : isAmount('doseMg') && isNull('unitCount'));
    }

    function addSyncKeys(keys) {
      return keys.concat(['id', 'userId', 'updatedAt', 'syncedAt']);
    }

    function hasSyncFields(documentId) {
      let data = request.resource.data;
      return data.id == documentId
        && data.userId == request.auth.uid
        && data.syncedAt == request.time
        && isInstant('updatedAt');
    }

    function hasOnlyKeys(documentId, keys) {
      return hasSyncFields(documentId) && request.resource.data.keys().hasOnly(addSyncKeys(keys));
    }

    function changesOnlyKeys(documentId, keys) {
      let storedData = resource == null ? {} : resource.data;
      return hasSyncFields(documentId)
        && request.resource.data.diff(storedData).affectedKeys().hasOnly(addSyncKeys(keys));
    }

    // Accounts

    match /users/{id} {
      function isValidSettings(settings) {
        return settings.keys().hasOnly(['remindersEnabled', 'showDrugNames', 'unitSystem'])
          && settings.remindersEnabled is bool
          && settings.showDrugNames is bool
          && settings.unitSystem in ['metric', 'imperial'];
      }

      allow get: if isUser(id);
      allow list: if isUser(resource.data.userId);
      allow read: if hasClaim('admin', true) && resource.data.role == 'hcp';
      allow update: if canWrite(id)
        && changesOnlyKeys(id, ['displayName', 'settings', 'lastSyncedAt'])
        && isText('displayName', 100) && getField('displayName') != ''
        && isValidSettings(getField('settings'))
        && (isNull('lastSyncedAt') || isInstant('lastSyncedAt'));
    }

    match /careLinks/{id} {
      allow read: if isUser(resource.data.patientId);
      allow read: if hasClaim('hcpStatus', 'verified') && isUser(resource.data.hcpId);
    }

    // Patient data that a linked professional can read. A get is decided by the id, so that
    // reading a missing document is not an error.

    match /profiles/{id} {
      allow get: if canReadPatient(id);
      allow list: if canReadPatient(resource.data.userId);
      allow create, update: if isUser(id) && canWriteAsPatient(id)
        && hasOnlyKeys(id, ['sex', 'birthDate', 'weightKg', 'weightUpdatedAt', 'heightCm',
          'crClMlMin', 'smoker', 'pregnant', 'hepatic', 'allergyIds', 'timeZone'])
        && getField('sex') in ['female', 'male']
        && isDate('birthDate')
        && isInRange('weightKg', 2, 300)
        && (isNull('weightUpdatedAt') || isInstant('weightUpdatedAt'))
        && isInRange('heightCm', 40, 250)
        && (isNull('crClMlMin') || isInRange('crClMlMin', 0, 1000))
        && getField('smoker') is bool
        && getField('pregnant') in [false, getField('sex') == 'female']
        && getField('hepatic') in ['none', 'mild', 'moderate', 'severe']
        && isIdList('allergyIds', 100)
        && isTimeZone('timeZone');
    }

    match /plans/{id} {
      function isValidRecurrence(recurrence) {
        return recurrence.type in ['daily', 'asNeeded'] ? recurrence.size() == 1
          : recurrence.type == 'weekly' ? recurrence.size() == 2
            && recurrence.weekdays.size() <= 7 && recurrence.weekdays.hasOnly([1, 2, 3, 4, 5, 6, 7])
          : recurrence.type == 'interval' ? recurrence.size() == 2
            && isDayCount(recurrence.intervalDays)
          : recurrence.type == 'cycle' && recurrence.size() == 3
            && isDayCount(recurrence.activeDays) && isDayCount(recurrence.inactiveDays);
      }

      function isDayCount(value) {
        return value is int && value >= 1 && value <= 1000;
      }

      function hasSchedule(plan) {
        return plan.timesOfDay.size() <= 12
          && plan.timesOfDay.join('').size() == 5 * plan.timesOfDay.size()
          && plan.timesOfDay.concat(['']).join(',').matches('(([01][0-9]|2[0-3]):[0-5][0-9],)*')
          && isDate('startDate')
          && (isNull('endDate') || isDate('endDate'))
          && (isNull('takenSinceDate') || isDate('takenSinceDate'))
          && isValidRecurrence(plan.recurrence)
          && isTimeZone('timeZone');
      }

      function hasVersion(plan) {
        return isOwnId('seriesId')
          && (isNull('previousPlanId') || isOwnId('previousPlanId'))
          && (isNull('taperId') || isText('taperId', 300))
          && plan.status in ['active', 'ended']
          && getField('endReason') in [null, 'replaced', 'stopped']
          && isInstant('createdAt')
          && isInstant('validFrom')
          && (isNull('validUntil') || isInstant('validUntil'));
      }

      // A patient can only carry prescribedBy over from a stored, accepted version of the same
      // series, and only while drug, dose, recurrence and doses per day are unchanged.
      function keepsPrescription(plan, storedPlan) {
        return !isProposal(storedPlan)
          && plan.timesOfDay.size() == storedPlan.timesOfDay.size()
          && !plan.diff(storedPlan).affectedKeys().hasAny(['seriesId', 'prescribedBy',
            'prescriberName', 'drugId', 'doseMg', 'unitCount', 'recurrence']);
      }

      function hasValidPrescriber(plan) {
        return isNull('prescribedBy') ? isNull('prescriberName')
          : keepsPrescription(plan,
              resource == null ? getData('plans', plan.previousPlanId) : resource.data);
      }

      // Only functions write a proposal, whether it is open, declined or withdrawn.
      function isProposal(plan) {
        return plan.get('proposalKind', null) != null;
      }

      function isValidPlan(plan) {
        return hasOnlyKeys(id, ['seriesId', 'previousPlanId', 'taperId', 'drugId', 'doseMg',
            'unitCount', 'timesOfDay', 'startDate', 'endDate', 'recurrence', 'timeZone',
            'validFrom', 'validUntil', 'takenSinceDate', 'status', 'prescribedBy', 'prescriberName',
            'isPrescribed', 'endReason', 'note', 'createdAt', 'proposalKind'])
          && !isProposal(plan)
          && hasDose()
          && hasSchedule(plan)
          && hasVersion(plan)
          && hasValidPrescriber(plan)
          && plan.isPrescribed is bool
          && (isNull('note') || isText('note', 1000));
      }

      allow get: if canReadPatient(getOwnerId(id));
      allow list: if canReadPatient(resource.data.userId);
      allow create: if canWriteAsPatient(id) && isValidPlan(request.resource.data);
      allow update: if canWriteAsPatient(id) && !isProposal(resource.data)
        && isValidPlan(request.resource.data);
      allow delete: if canWriteAsPatient(id) && (resource == null || !isProposal(resource.data));
    }

    // `at` is not compared with the server's time: a phone with a wrong clock must not lose a dose.
    match /intakes/{id} {
      allow get: if canReadPatient(getOwnerId(id));
      allow list: if canReadPatient(resource.data.userId);
      allow create, update: if canWriteAsPatient(id)
        && hasOnlyKeys(id, ['drugId', 'doseMg', 'unitCount', 'at', 'planId', 'plannedAt',
          'snoozedUntil', 'status', 'source', 'preservesTaken'])
        && getField('preservesTaken') in [null, true, false]
        && hasDose()
        && isInstant('at')
        && (isNull('planId') || isOwnId('planId'))
        && (isNull('plannedAt') || isInstant('plannedAt'))
        && (isNull('snoozedUntil') || isInstant('snoozedUntil'))
        && getField('status') in ['taken', 'skipped', 'snoozed']
        && getField('source') in ['manual', 'agenda'];
      allow delete: if canWriteAsPatient(id);
    }

    // Functions write an alert's content. An acknowledgement can arrive first, and creates it.
    match /alerts/{id} {
      allow get: if canReadPatient(getOwnerId(id));
      allow list: if canReadPatient(resource.data.userId);
      allow create, update: if canWriteAsPatient(id)
        && changesOnlyKeys(id, ['acknowledged', 'sharedWith'])
        && getField('acknowledged') in [null, true, false]
        && (isNull('sharedWith') || isIdList('sharedWith', 100));
    }

    match /customDrugs/{id} {
      allow get: if canReadPatient(getOwnerId(id));
      allow list: if canReadPatient(resource.data.userId);
      allow create, update: if canWriteAsPatient(id)
        && hasOnlyKeys(id, ['name', 'form'])
        && isText('name', 100) && getField('name') != ''
        && isText('form', 100);
      allow delete: if canWriteAsPatient(id);
    }

    match /symptoms/{id} {
      allow get: if canReadPatient(getOwnerId(id));
      allow list: if canReadPatient(resource.data.userId);
      allow create, update: if canWriteAsPatient(id)
        && hasOnlyKeys(id, ['term', 'at'])
        && isText('term', 100) && getField('term') != ''
        && isInstant('at');
      allow delete: if canWriteAsPatient(id);
    }

    // Data that only its owner can read

    match /recommendations/{id} {
      allow get: if isUser(getOwnerId(id));
      allow list: if isUser(resource.data.userId);
      allow create, update: if canWriteAsPatient(id)
        && hasOnlyKeys(id, ['text', 'reason', 'createdAt', 'dismissed'])
        && isText('text', 2000)
        && isText('reason', 2000)
        && isInstant('createdAt')
        && getField('dismissed') is bool;
      allow delete: if canWriteAsPatient(id);
    }

    match /inventories/{id} {
      allow get: if isUser(getOwnerId(id));
      allow list: if isUser(resource.data.userId);
      allow create, update: if canWriteAsPatient(id)
        && hasOnlyKeys(id, ['drugId', 'unitCount', 'countedAt', 'refillLeadDays'])
        && isText('drugId', 300)
        && isInRange('unitCount', 0, 1000000)
        && isInstant('countedAt')
        && (isNull('refillLeadDays') || isInRange('refillLeadDays', 0, 365));
      allow delete: if canWriteAsPatient(id);
    }

    match /pushTokens/{id} {
      allow get: if isUser(getOwnerId(id));
      allow list: if isUser(resource.data.userId);
      allow create, update: if canWrite(id) && hasOnlyKeys(id, ['token']) && isText('token', 4096);
      allow delete: if canWrite(id);
    }

    match /tombstones/{id} {
      allow get: if isUser(getOwnerId(id));
      allow list: if isUser(resource.data.userId);
      allow create, update: if canWrite(id)
        && hasOnlyKeys(id, ['collection', 'documentId', 'preservesTaken'])
        && getField('preservesTaken') in [null, true, false]
        && getField('collection') in ['plans', 'intakes', 'customDrugs', 'symptoms',
          'recommendations', 'inventories', 'pushTokens']
        && id == getField('documentId') + '_' + getField('collection');
      allow delete: if canWrite(id);
    }

    // Drug content

    match /deviceInfo/{id} {
      allow read: if true;
    }

    match /labelImports/{id} {
      allow read: if hasClaim('admin', true);
    }

    match /skippedLabels/{id} {
      allow read: if hasClaim('admin', true);
    }

    match /{collection}/{id} {
      allow read: if request.auth != null
        && collection in ['catalogSnapshots', 'ingredients', 'drugs', 'drugModels', 'interactions',
          'sideEffects', 'classes', 'sources'];
    }
  }
}
