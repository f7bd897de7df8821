rules_version = '2';

// Everything is denied unless a rule allows it. Clients make two writes, both to documents that
// they own: their preferences and their read marks. The functions write everything else.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasRole(orgId, roles) {
      let membership = get(/databases/$(database)/documents/memberships/$(orgId + '_' + request.auth.uid)).data;
      return isUser(membership.authSubject) && membership.status == 'active' && membership.role in roles;
    }

    function isAdmin(orgId) {
      return hasRole(orgId, ['admin']);
    }

    function isStaff(orgId) {
      return hasRole(orgId, ['admin', 'volunteer']);
    }

    function isMember(orgId) {
      return hasRole(orgId, ['admin', 'volunteer', 'parent', 'pickup_contact']);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    match /users/{userId} {
      function isValidPreferences(preferences) {
        return preferences.size() == 6
          && preferences.language in ['en', 'es']
          && preferences.notifyArrival is bool
          && preferences.notifyDuty is bool
          && preferences.notifyPickup is bool
          && preferences.notifyGeneral is bool
          && preferences.usesGeofence is bool;
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['preferences'])
        && isValidPreferences(request.resource.data.preferences);
    }

    match /memberships/{membershipId} {
      // Matching on the id lets the owner's listener observe that the document was deleted.
      allow get: if isUser(membershipId.split('_')[1]);
      allow read: if isUser(resource.data.authSubject);
      allow read: if isAdmin(resource.data.orgId);
      allow read: if isStaff(resource.data.orgId) && resource.data.role in ['admin', 'volunteer'];
    }

    match /organisations/{orgId} {
      function isGuardian(participantId) {
        let participant = get(/databases/$(database)/documents/organisations/$(orgId)/participants/$(participantId)).data;
        return isMember(orgId) && request.auth.uid in participant.guardianUserIds;
      }

      function isOwner(userId) {
        return isUser(userId) && isMember(orgId);
      }

      allow get: if isMember(orgId);

      match /groups/{groupId} {
        allow read: if isMember(orgId);
      }

      match /events/{eventId} {
        allow read: if isMember(orgId);
      }

      match /participants/{participantId} {
        allow read: if isStaff(orgId);
        allow read: if isMember(orgId) && request.auth.uid in resource.data.guardianUserIds;
      }

      match /participantContacts/{participantId} {
        allow read: if isStaff(orgId);
      }

      match /attendances/{attendanceId} {
        allow read: if isStaff(orgId) || isGuardian(resource.data.participantId);
      }

      match /photos/{photoId} {
        allow get: if isStaff(orgId);
        allow get: if resource.data.subjectType == 'organisation' && isMember(orgId);
        allow get: if resource.data.subjectType == 'member' && isOwner(resource.data.subjectId);
        allow get: if resource.data.subjectType in ['participant', 'contact'] && isGuardian(resource.data.subjectId);
      }

      match /teams/{teamId} {
        allow read: if isStaff(orgId);
      }

      match /duties/{dutyId} {
        allow read: if isStaff(orgId);
      }

      match /availabilities/{userId} {
        allow read: if isAdmin(orgId) || isOwner(userId);
      }

      match /backgroundChecks/{userId} {
        allow read: if isAdmin(orgId);
      }

      match /alerts/{alertId} {
        allow read: if isStaff(orgId);
      }

      match /overrideRequests/{requestId} {
        allow read: if isStaff(orgId);
      }

      match /notifications/{notificationId} {
        allow read: if isOwner(resource.data.userId);
        allow update: if isOwner(resource.data.userId)
          && changesOnly(['readAt'])
          && request.resource.data.readAt is number;
      }

      match /auditEntries/{entryId} {
        allow read: if isAdmin(orgId);
      }
    }
  }
}
