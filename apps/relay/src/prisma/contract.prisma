// use prisma-8

capabilities {
  +postgres15
  +postgresDriver
}

model Device {
  /// SHA-256 of the relayDeviceId.
  idHash        String         @id
  /// A PushToken. Null when the device has none, or after it expired.
  pushToken     Jsonb?
  subscriptions Subscription[]
  alerts        Alert[]
}

model Subscription {
  deviceIdHash String
  connectionId String
  /// SHA-256 of the webhookSecret.
  secretHash   String   @unique
  events       String[]
  device       Device   @relation(fields: [deviceIdHash], references: [idHash], onDelete: Cascade)

  @@id([deviceIdHash, connectionId])
}

/// alertSchema in @palmrack/models defines the values of these fields.
model Alert {
  id           Int      @id @default(autoincrement())
  deviceIdHash String
  connectionId String
  event        String
  title        String
  body         String
  target       Jsonb
  pushState    String
  createdAt    DateTime @default(now())
  device       Device   @relation(fields: [deviceIdHash], references: [idHash], onDelete: Cascade)

  @@index([createdAt])
}
