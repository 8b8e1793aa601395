<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of logo.svg. Android uses only the alpha channel of a status bar icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="840" android:viewportHeight="840">
	<group android:translateX="-92" android:translateY="-88">
		<path android:fillColor="#fff" android:pathData="M520 372C520 240 620 140 768 158C676 206 590 272 520 372ZM532 394C620 262 806 244 898 384C782 346 654 350 532 394ZM536 420C680 362 828 436 836 596C760 500 660 444 536 420Z" />
		<path android:fillColor="#fff" android:pathData="M504 372C504 240 404 140 256 158C348 206 434 272 504 372ZM492 394C404 262 218 244 126 384C242 346 370 350 492 394ZM488 420C344 362 196 436 188 596C264 500 364 444 488 420Z" />
		<path android:strokeColor="#fff" android:strokeWidth="96" android:strokeLineCap="round" android:pathData="M444 552H580M444 680H580M444 808H580" />
	</group>
</vector>
