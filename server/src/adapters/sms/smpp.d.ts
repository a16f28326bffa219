declare module 'smpp' {
  import type { EventEmitter } from 'node:events'
  import type { Server, Socket } from 'node:net'
  import type { ConnectionOptions } from 'node:tls'

  export interface PduFields {
    command_status?: number
    system_id?: string
    password?: string
    system_type?: string
    interface_version?: number
    message_id?: string
    source_addr_ton?: number
    source_addr_npi?: number
    source_addr?: string
    dest_addr_ton?: number
    dest_addr_npi?: number
    destination_addr?: string
    esm_class?: number
    /** Written as SMPP spells it, read as a date. */
    validity_period?: string | Date
    registered_delivery?: number
    data_coding?: number
    short_message?: Buffer
    message_payload?: Buffer
    receipted_message_id?: string
    message_state?: number
    sar_msg_ref_num?: number
    sar_total_segments?: number
    sar_segment_seqnum?: number
  }

  export interface Pdu extends PduFields {
    command: string
    command_status: number
    isResponse(): boolean
    response(fields?: PduFields): Pdu
  }

  export interface Session extends EventEmitter {
    socket: Socket
    /** False when the socket can no longer be written to. */
    send(pdu: Pdu, onAnswer?: (answer: Pdu) => void): boolean
    close(): void
    destroy(): void
  }

  const smpp: {
    PDU: new (command: string, fields?: PduFields) => Pdu
    connect(options: ConnectionOptions & { tls?: boolean }, onConnect: () => void): Session
    createServer(onSession: (session: Session) => void): Server
    gsmCoder: { encode(text: string, table: 0): Buffer; decode(bytes: Buffer, table: 0): string }
    filters: { message: { decode(bytes: Buffer): unknown } }
  }
  export default smpp
}
