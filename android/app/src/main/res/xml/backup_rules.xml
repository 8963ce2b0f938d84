<full-backup-content>
  <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb"/>
</full-backup-content>