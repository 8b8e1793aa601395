const { readFileSync } = require("node:fs");
const path = require("node:path");
const { withAppDelegate, withMainApplication } = require("expo/config-plugins");
const { insertAfterAnchor } = require("./insert-after-anchor");
const { withAndroidFile } = require("./with-android-file");

// `createClientBuilder` adds a disk cache only when it is given a context.
const ANDROID_SETUP = `
    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      app.palmrack.http.HttpClientFactory.createClient(com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder())
    }`;

// URLSession's default timeout of 60 s is shorter than a release search.
const IOS_SETUP = `
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)
    ExpoFetchCustomExtension.setCustomURLSessionConfigurationProvider { @Sendable in
      let configuration = URLSessionConfiguration.default
      configuration.timeoutIntervalForRequest = 600
      return configuration
    }`;

function withAndroidHttpClient(config) {
	const source = readFileSync(path.join(__dirname, "HttpClientFactory.java"));
	return withMainApplication(
		withAndroidFile(
			config,
			"java/app/palmrack/http/HttpClientFactory.java",
			source,
		),
		(mod) => insertAfterAnchor(mod, "super.onCreate()", ANDROID_SETUP),
	);
}

/** Configures the native HTTP clients. Their default disk caches would store URLs that contain an API key. */
module.exports = (config) =>
	withAppDelegate(withAndroidHttpClient(config), (mod) =>
		insertAfterAnchor(mod, "let delegate = ReactNativeDelegate()", IOS_SETUP),
	);
