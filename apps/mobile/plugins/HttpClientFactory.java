package app.palmrack.http;

import java.io.IOException;
import java.net.ProtocolException;
import okhttp3.ConnectionPool;
import okhttp3.Dispatcher;
import okhttp3.Interceptor;
import okhttp3.OkHttpClient;
import okhttp3.Request;
import okhttp3.Response;

/** Creates the OkHttp client of expo/fetch and react-native-blob-util. */
public final class HttpClientFactory {
	/** OkHttp's default of 5 ignores the port, so every service on one server would share it. */
	private static final int MAX_REQUESTS_PER_HOST = 64;
	/** Above the limit per host, so a host that does not respond cannot block the others. */
	private static final int MAX_REQUESTS = 128;

	private HttpClientFactory() {}

	public static OkHttpClient createClient(OkHttpClient.Builder builder) {
		Dispatcher dispatcher = new Dispatcher();
		dispatcher.setMaxRequests(MAX_REQUESTS);
		dispatcher.setMaxRequestsPerHost(MAX_REQUESTS_PER_HOST);
		ConnectionPool connectionPool = new ConnectionPool();
		return builder
			.dispatcher(dispatcher)
			.connectionPool(connectionPool)
			.addInterceptor(chain -> evictConnectionsBeforeWrite(chain, connectionPool))
			.addNetworkInterceptor(HttpClientFactory::preventWriteRetry)
			.build();
	}

	/** src/native/transport.ts sets this header on writes only. */
	private static boolean isWrite(Request request) {
		return "close".equals(request.header("Connection"));
	}

	/** The server may have closed an idle connection, and a write gets no second attempt. */
	private static Response evictConnectionsBeforeWrite(
		Interceptor.Chain chain,
		ConnectionPool connectionPool
	) throws IOException {
		if (isWrite(chain.request())) {
			connectionPool.evictAll();
		}
		return chain.proceed(chain.request());
	}

	/**
	 * OkHttp sends a request again after a dropped connection, but never after a ProtocolException.
	 * retryOnConnectionFailure(false) would also disable its fallback from IPv6 to IPv4.
	 */
	private static Response preventWriteRetry(Interceptor.Chain chain) throws IOException {
		try {
			return chain.proceed(chain.request());
		} catch (IOException error) {
			throw isWrite(chain.request()) ? new ProtocolException(error.getMessage()) : error;
		}
	}
}
