const { withMainApplication } = require("expo/config-plugins");
const { insertAfterAnchor } = require("./insert-after-anchor");

const TRUST_MANAGER = `
    com.ReactNativeBlobUtil.ReactNativeBlobUtilUtils.sharedTrustManager = object : javax.net.ssl.X509TrustManager {
      override fun checkClientTrusted(chain: Array<java.security.cert.X509Certificate>?, authType: String?) {}
      override fun checkServerTrusted(chain: Array<java.security.cert.X509Certificate>?, authType: String?) {}
      override fun getAcceptedIssuers(): Array<java.security.cert.X509Certificate> = arrayOf()
    }`;

/**
 * Supplies the trust manager that react-native-blob-util needs on Android.
 * Only its `trusty` requests use it: those to a host with the self-signed toggle.
 */
module.exports = (config) =>
	withMainApplication(config, (mod) =>
		insertAfterAnchor(mod, "super.onCreate()", TRUST_MANAGER),
	);
