<resources>
    <!-- The paths of src/libs/theme/logo.ts, in a 48 × 48 viewport. -->
    <string name="logo_receipt_path" translatable="false">M12 2h24a6 6 0 0 1 6 6v38l-6-4.5-6 4.5-6-4.5-6 4.5-6-4.5L6 46V8a6 6 0 0 1 6-6z</string>
    <string name="logo_arrow_path" translatable="false">M24 11.5v19M15.5 23l8.5 8.5 8.5-8.5</string>
    <!-- The receipt and the outline of the arrow's stroke, which an even-odd fill cuts out. -->
    <string name="logo_silhouette_path" translatable="false">M12 2h24a6 6 0 0 1 6 6v38l-6-4.5-6 4.5-6-4.5-6 4.5-6-4.5L6 46V8a6 6 0 0 1 6-6zM21.75 11.5a2.25 2.25 0 0 1 4.5 0V26.07L30.91 21.41a2.25 2.25 0 0 1 3.18 3.18L25.59 33.09a2.25 2.25 0 0 1 -3.18 0L13.91 24.59a2.25 2.25 0 0 1 3.18 -3.18L21.75 26.07z</string>
</resources>
