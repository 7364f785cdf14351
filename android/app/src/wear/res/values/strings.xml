<resources>
    <string name="match_in_play">Match in play</string>
    <string name="recording_workout">Recording workout</string>
</resources>
