/**
 * The location of an image: an encoded path on the service ("/api/v3/…"),
 * requested with the connection's credential, or a third-party URL
 * ("https://…"), requested without it. Snapshots store this value, so it
 * contains neither a credential nor the connection's host.
 */
export type ArtworkRef = string;
