# An SMPP provider made of Net::SMPP and Perl's own GSM codec, which share no code with the server.
# It prints its port, then what it gets, one JSON object a line. Its one customer greets the
# business, and writes back each text that reaches their phone, in parts of their own.
use strict;
use warnings;
use utf8;
use Encode qw(decode encode);
use JSON::PP;
use Net::SMPP;

$| = 1;
my $json = JSON::PP->new->ascii;
sub report { print $json->encode({@_}), "\n" }

my $listener = Net::SMPP->new_listen('127.0.0.1', port => 0, async => 1) or die "Cannot listen: $!";
report(port => $listener->sockport + 0);
my $esme = $listener->accept or die "Nobody connected: $!";

sub deliver {
    $esme->deliver_sm(source_addr_ton => 1, source_addr_npi => 1, source_addr => '447700900001',
        destination_addr => '14155550100', async => 1, @_);
}

sub codec { $_[0] == 8 ? 'UTF-16BE' : 'gsm0338' }

# Cut anywhere, with a 16-bit reference, and the last part first.
my $ref = 0x1234;
sub write_back {
    my ($text, $coding) = @_;
    my @parts = unpack '(a100)*', encode(codec($coding), "Re: $text");
    $ref++;
    for my $number (reverse 1 .. @parts) {
        my $header = pack 'CCCnCC', 6, 8, 4, $ref, scalar @parts, $number;
        deliver(esm_class => 0x40, data_coding => $coding, short_message => $header . $parts[$number - 1]);
    }
}

my $id = 0x1A2B3D;
my %waiting;
sub take_submit {
    my ($pdu) = @_;
    $esme->submit_sm_resp(seq => $pdu->{seq}, message_id => sprintf('%X', $id));
    deliver(esm_class => 4, short_message => sprintf('id:%010d sub:001 dlvrd:001 stat:DELIVRD err:000 text:', $id++))
      if $pdu->{registered_delivery};

    my ($key, $total, $number, $bytes) =
      $pdu->{esm_class} & 0x40 ? unpack('x3CCCa*', $pdu->{short_message}) : (0, 1, 1, $pdu->{short_message});
    $waiting{$key}[$number - 1] = decode(codec($pdu->{data_coding}), $bytes, Encode::FB_CROAK);
    return if grep({ defined } @{ $waiting{$key} }) < $total;
    my $text = join '', @{ delete $waiting{$key} };
    report(text => $text, parts => $total + 0, from => $pdu->{source_addr}, to => $pdu->{destination_addr});
    write_back($text, $pdu->{data_coding});
}

while (my $pdu = $esme->read_pdu) {
    my $command = $pdu->explain_cmd;
    if ($command eq 'bind_transceiver') {
        report(bind => $pdu->{system_id}, password => $pdu->{password}, version => $pdu->{interface_version} + 0);
        $esme->bind_transceiver_resp(seq => $pdu->{seq}, system_id => 'perl');
        deliver(data_coding => 0, short_message => encode('gsm0338', '¿Cuesta 5€? a_b@c'));
    }
    take_submit($pdu) if $command eq 'submit_sm';
    $esme->enquire_link_resp(seq => $pdu->{seq}) if $command eq 'enquire_link';
    report(refused => $pdu->{status}) if $pdu->{status};
    next unless $command eq 'unbind';
    $esme->unbind_resp(seq => $pdu->{seq});
    report(unbound => JSON::PP::true);
    last;
}
